import { Screen, TopBar } from '@/components/Screen';

export function StatusesScreen() {
  return (
    <Screen>
      <TopBar title="Statuses" />
    </Screen>
  );
}
