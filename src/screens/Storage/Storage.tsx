import { Screen, TopBar } from '@/components/Screen';

export function StorageScreen() {
  return (
    <Screen>
      <TopBar title="Storage" />
    </Screen>
  );
}
