import Ionicons from '@expo/vector-icons/Ionicons';
import type { Palette } from '@/constants/theme';
import { useDirection } from '@/hooks/language';
import { useLook } from '@/hooks/theme';
import type { IconName } from '@/models/overlay';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** In place of a tone, for an icon over media. */
  color?: string;
}

const POINTS_ALONG_THE_TEXT = /^(chevron|arrow)-(back|forward|redo)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function Icon({ name, size = 22, tone = 'ink', color }: IconProps) {
  const { colors } = useLook();
  const mirrored = useDirection() === 'rtl' && POINTS_ALONG_THE_TEXT.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={mirrored && MIRRORED}
    />
  );
}
