import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  jobs: { gap: SPACE.sm, marginTop: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
});
