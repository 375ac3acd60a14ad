import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  scanning: { width: 240, alignSelf: 'center', gap: SPACE.md, paddingTop: 3 * SPACE.xxl },
});
