import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type Palette } from '@/constants/theme';
import { useDirection } from '@/hooks/language';
import { useLook } from '@/hooks/theme';

// Large type needs less enlargement than body text, as in Android 14's non-linear font scaling.
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  display: 1,
  title: 1.3,
  heading: 1.7,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Together these hyphenate a word only when it is wider than the line.
      textBreakStrategy="simple"
      android_hyphenationFrequency="normal"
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
