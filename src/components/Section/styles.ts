import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  title: { marginTop: SPACE.sm },
  rows: { gap: 0, padding: SPACE.xs },
});
