import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Dock } from '@/components/Dock';
import { useEndedJobToasts } from '@/hooks/downloads';
import type { TabRoutes } from '@/models/routes';
import { LibraryScreen } from '@/screens/Library';
import { LinkScreen } from '@/screens/Link';
import { SettingsScreen } from '@/screens/Settings';
import { StatusesScreen } from '@/screens/Statuses';
import { sceneLayout } from './Scene';
import { useSharedLinks } from './useSharedLinks';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  useSharedLinks();
  useEndedJobToasts();
  return (
    <Navigator
      tabBar={(props) => <Dock {...props} />}
      screenLayout={sceneLayout}
      screenOptions={{ headerShown: false }}
    >
      <Screen name="Statuses" component={StatusesScreen} />
      <Screen name="Link" component={LinkScreen} />
      <Screen name="Library" component={LibraryScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}
