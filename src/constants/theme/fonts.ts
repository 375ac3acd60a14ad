import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};
