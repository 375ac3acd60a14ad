import { Screen, TopBar } from '@/components/Screen';

export function DownloadsScreen() {
  return (
    <Screen>
      <TopBar title="Downloads" />
    </Screen>
  );
}
