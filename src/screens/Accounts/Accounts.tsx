import { Screen, TopBar } from '@/components/Screen';

export function AccountsScreen() {
  return (
    <Screen>
      <TopBar title="Accounts" />
    </Screen>
  );
}
