import { Screen, TopBar } from '@/components/Screen';

export function LinkScreen() {
  return (
    <Screen>
      <TopBar title="Link" />
    </Screen>
  );
}
