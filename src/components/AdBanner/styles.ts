import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  filled: { alignItems: 'center', marginBottom: SPACE.sm },
});
