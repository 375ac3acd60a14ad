import { Screen, TopBar } from '@/components/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <TopBar title="Settings" />
    </Screen>
  );
}
