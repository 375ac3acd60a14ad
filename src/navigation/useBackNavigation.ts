import type { NavigationContainerRef } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useApp } from '@/hooks/app';

/** Subscribes before any screen does, so that it is asked last. */
export function useBackNavigation(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { shell } = useApp().ports;
  useLayoutEffect(
    () =>
      shell.subscribeToBack(() => {
        const possible = navigation.canGoBack();
        if (possible) navigation.goBack();
        return possible;
      }),
    [shell, navigation],
  );
}
