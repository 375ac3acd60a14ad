import { StackActions, useNavigation } from '@react-navigation/native';
import type { TabRoutes } from '@/models/routes';

/** Opens the unfiltered Library as a list sorted by size. */
export function useShowLargestFiles(): () => void {
  const navigation = useNavigation();
  return () => {
    const params: TabRoutes['Library'] = { largestFirst: true };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library', params }));
  };
}
