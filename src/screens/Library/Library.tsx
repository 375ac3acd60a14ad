import { Screen, TopBar } from '@/components/Screen';

export function LibraryScreen() {
  return (
    <Screen>
      <TopBar title="Library" />
    </Screen>
  );
}
