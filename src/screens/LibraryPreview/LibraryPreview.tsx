import { Screen, TopBar } from '@/components/Screen';

export function LibraryPreviewScreen() {
  return (
    <Screen>
      <TopBar title="LibraryPreview" />
    </Screen>
  );
}
