import { useNavigation } from '@react-navigation/native';
import { useChangeSettings, useSetting } from './useSetting';

/** Going on with the ads switch off is a refusal. The first time, it also ends onboarding. */
export function useFinishConsent(): () => void {
  const navigation = useNavigation();
  const adsConsent = useSetting('adsConsent');
  const onboarded = useSetting('onboarded');
  const change = useChangeSettings();

  return () => {
    change({ onboarded: true, adsConsent: adsConsent === 'granted' ? 'granted' : 'denied' });
    if (onboarded) navigation.goBack();
  };
}
