import { useEffect, useState, type ReactElement } from 'react';
import { useApp } from '@/hooks/app';
import { useSetting } from '@/hooks/settings';
import type { Settings } from '@/models/settings';

interface Banner {
  consent: Settings['adsConsent'];
  element: ReactElement | null;
}

/** Null until consent is given or refused, while loading, and after a failure. */
export function useBanner(): Banner | null {
  const { adSlot } = useApp().ports;
  const consent = useSetting('adsConsent');
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(() => {
    if (consent === 'unset') return;
    let wanted = true;
    adSlot.load(consent === 'granted').then(
      (element) => wanted && setBanner({ consent, element }),
      () => wanted && setBanner(null),
    );
    return () => {
      wanted = false;
    };
  }, [adSlot, consent]);

  return banner?.consent === consent ? banner : null;
}
