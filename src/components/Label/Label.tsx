import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type Palette } from '@/constants/theme';
import { useDirection } from '@/hooks/language';
import { useLook } from '@/hooks/theme';

export interface LabelProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: keyof Palette;
  centered?: boolean;
}

export function Label({ variant = 'body', tone = 'ink', centered, style, ...text }: LabelProps) {
  const { colors } = useLook();
  const writingDirection = useDirection();
  return (
    <Text
      {...text}
      style={[
        TEXT_STYLES[variant],
        { color: colors[tone], writingDirection, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
