import { Screen, TopBar } from '@/components/Screen';

export function HelpScreen() {
  return (
    <Screen>
      <TopBar title="Help" />
    </Screen>
  );
}
