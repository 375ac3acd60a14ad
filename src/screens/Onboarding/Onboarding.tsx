import { Screen, TopBar } from '@/components/Screen';

export function OnboardingScreen() {
  return (
    <Screen>
      <TopBar title="Onboarding" />
    </Screen>
  );
}
