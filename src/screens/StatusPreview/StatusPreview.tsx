import { Screen, TopBar } from '@/components/Screen';

export function StatusPreviewScreen() {
  return (
    <Screen>
      <TopBar title="StatusPreview" />
    </Screen>
  );
}
