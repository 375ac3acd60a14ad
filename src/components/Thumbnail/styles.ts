import { StyleSheet } from 'react-native';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  fill: { ...StyleSheet.absoluteFill, backgroundColor: colors.sunken },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
}));
