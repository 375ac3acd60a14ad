import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';

/** Opens the Link tab for text that was shared in, also before the tabs were there. */
export function useSharedLinks(): void {
  const navigation = useNavigation();
  const sharedInCount = useStore(useApp().links.store, (state) => state.sharedInCount);

  useEffect(() => {
    if (sharedInCount > 0) navigation.navigate('Tabs', { screen: 'Link' }, { pop: true });
  }, [sharedInCount, navigation]);
}
