import type { PathProps } from 'react-native-svg';
import type { Palette } from '@/constants/theme';

export const pensFor = (colors: Palette) =>
  ({
    wash: { fill: colors.accentWash },
    paper: { fill: colors.raised, stroke: colors.ink },
    shade: { fill: colors.sunken, stroke: colors.ink },
    amber: { fill: colors.accent, stroke: colors.ink },
    line: { fill: 'none', stroke: colors.ink },
    onAmber: { fill: 'none', stroke: colors.onAccent, strokeWidth: 2.5 },
    soft: { fill: 'none', stroke: colors.inkSoft, strokeWidth: 2, strokeOpacity: 0.6 },
    dashed: { fill: 'none', stroke: colors.inkSoft, strokeWidth: 2, strokeDasharray: '3 6' },
  }) satisfies Record<string, PathProps>;

export type Pen = keyof ReturnType<typeof pensFor>;
