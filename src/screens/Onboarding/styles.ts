import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md, paddingBottom: SPACE.md },
  folder: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  hint: { marginVertical: SPACE.xs },
  notices: { gap: SPACE.xs },
  // When the buttons do not fit on one line, the main one goes on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', columnGap: SPACE.sm },
  skipButton: { flexGrow: 1 },
  chooseButton: { flexGrow: 4 },
});
