import { View, type ViewProps } from 'react-native';
import { useStyleSheet } from './styles';

export function Card({ style, ...view }: ViewProps) {
  const styles = useStyleSheet();
  return <View {...view} style={[styles.card, style]} />;
}
