import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSetting } from '@/hooks/settings';
import type { StackRoutes } from '@/models/routes';
import { AccountsScreen } from '@/screens/Accounts';
import { ConsentScreen } from '@/screens/Consent';
import { DownloadsScreen } from '@/screens/Downloads';
import { HelpScreen } from '@/screens/Help';
import { LibraryPreviewScreen } from '@/screens/LibraryPreview';
import { OnboardingScreen } from '@/screens/Onboarding';
import { PrivacyScreen } from '@/screens/Privacy';
import { StatusPreviewScreen } from '@/screens/StatusPreview';
import { StorageScreen } from '@/screens/Storage';
import { sceneLayout } from './Scene';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackRoutes>();

export function Stack() {
  const onboarded = useSetting('onboarded');
  const animation = useReducedMotion() ? 'none' : 'fade';

  return (
    <Navigator screenLayout={sceneLayout} screenOptions={{ headerShown: false, animation }}>
      {onboarded ? (
        <Screen name="Tabs" component={Tabs} />
      ) : (
        <Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* A list that is hidden loses its height and mounts every item, so these only cover it. */}
      <Group
        navigationKey={onboarded ? 'app' : 'onboarding'}
        screenOptions={{ presentation: 'transparentModal' }}
      >
        <Screen name="Consent" component={ConsentScreen} />
        <Screen name="StatusPreview" component={StatusPreviewScreen} />
        <Screen name="LibraryPreview" component={LibraryPreviewScreen} />
        <Screen name="Downloads" component={DownloadsScreen} />
        <Screen name="Storage" component={StorageScreen} />
        <Screen name="Accounts" component={AccountsScreen} />
        <Screen name="Help" component={HelpScreen} />
        <Screen name="Privacy" component={PrivacyScreen} />
      </Group>
    </Navigator>
  );
}
