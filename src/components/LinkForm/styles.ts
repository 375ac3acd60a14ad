import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
