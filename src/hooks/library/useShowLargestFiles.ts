import { StackActions, useNavigation } from '@react-navigation/native';
import { useChangeSettings } from '@/hooks/settings';
import { NO_FILTER } from './useLibraryQuery';

/** Goes to the whole library, largest first, as the list that shows each size. */
export function useShowLargestFiles(): () => void {
  const navigation = useNavigation();
  const changeSettings = useChangeSettings();
  return () => {
    changeSettings({ sort: 'size', sortDescending: true, layout: 'list' });
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Library', params: { ...NO_FILTER } }),
    );
  };
}
