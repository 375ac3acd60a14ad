import { useWindowDimensions } from 'react-native';
import { Label, type LabelProps } from './Label';

// The window width at which the four longest translated labels fit one bar at font scale 1.
const MIN_WINDOW_WIDTH = 310;
const MAX_FONT_SCALE = 1.3;

/** The caption under an icon in the tab bar or an action bar. It scales only as far as it fits. */
export function BarLabel(props: Pick<LabelProps, 'tone' | 'children'>) {
  const { width } = useWindowDimensions();
  const maxFontScale = Math.min(MAX_FONT_SCALE, Math.max(1, width / MIN_WINDOW_WIDTH));
  return <Label {...props} variant="captionStrong" centered maxFontSizeMultiplier={maxFontScale} />;
}
