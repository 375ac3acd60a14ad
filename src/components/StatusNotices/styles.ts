import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingVertical: SPACE.xs },
});
