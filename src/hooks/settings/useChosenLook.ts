import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { LOOKS, type Look } from '@/constants/theme';
import { useApp } from '@/hooks/app';
import { useSetting } from './useSetting';

/** The look that the theme setting asks for, also painted on the window behind the app. */
export function useChosenLook(): Look {
  const { shell } = useApp().ports;
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = LOOKS[theme === 'system' ? systemScheme : theme];

  useEffect(() => {
    shell.setWindowColor(look.colors.page);
  }, [shell, look]);

  return look;
}
