import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  // The padding of a grid cell, which aligns the notices with the tiles.
  notices: { gap: SPACE.sm, padding: 3, paddingBottom: SPACE.sm },
});
