import { Pressable } from 'react-native';
import { useStyleSheet } from './styles';

export function Scrim({ onPress }: { onPress?(): void }) {
  const styles = useStyleSheet();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress?.()}
      style={[styles.cover, styles.scrim]}
    />
  );
}
