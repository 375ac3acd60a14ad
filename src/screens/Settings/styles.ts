import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  inset: { gap: SPACE.xs, paddingHorizontal: 12, paddingVertical: SPACE.sm },
  signature: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
});
