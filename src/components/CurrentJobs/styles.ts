import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  jobs: { flexGrow: 1, gap: SPACE.sm, marginTop: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
});
