import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
