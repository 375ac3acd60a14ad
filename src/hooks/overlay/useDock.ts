import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { SPACE } from '@/constants/theme';
import { useApp } from '@/hooks/app';

/** The bottom padding that keeps a tab's content clear of the tab bar and the banner. */
export function useDockClearance(): number {
  return useStore(useApp().chrome, (state) => state.dockHeight) + SPACE.md;
}

/** Lets a tab put a bar of its own where the tab bar was. */
export function useHiddenDock(hidden: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!hidden) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, hidden]);
}
