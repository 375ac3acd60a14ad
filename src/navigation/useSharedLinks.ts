import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';
import { dismissOverlays } from '@/stores/chrome';

/** Shows the Link tab for each shared text, including one received before the tabs mounted. */
export function useSharedLinks(): void {
  const navigation = useNavigation();
  const { links, chrome } = useApp();
  const sharedInCount = useStore(links.store, (state) => state.sharedInCount);

  useEffect(() => {
    if (sharedInCount === 0) return;
    dismissOverlays(chrome.getState());
    navigation.navigate('Tabs', { screen: 'Link' }, { pop: true });
  }, [sharedInCount, navigation, chrome]);
}
