import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  folder: { gap: SPACE.xs, paddingHorizontal: 12, paddingBottom: SPACE.xs },
  hint: { marginVertical: SPACE.xs },
  notices: { gap: SPACE.xs, paddingHorizontal: 12, paddingBottom: SPACE.sm },
});
