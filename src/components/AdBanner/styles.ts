import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  dockBackground: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  filled: { alignItems: 'center', marginVertical: SPACE.sm },
}));
