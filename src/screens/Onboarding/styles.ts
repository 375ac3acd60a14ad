import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  folder: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  hint: { marginVertical: SPACE.xs },
  notices: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
