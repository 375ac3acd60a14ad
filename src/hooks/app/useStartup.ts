import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '@/constants/theme/fonts';
import { useApp } from './useApp';

export function useStartup() {
  const { lifecycle, crashes, ports } = useApp();
  const [phase, setPhase] = useState<'starting' | 'ready' | 'failed'>('starting');

  useEffect(() => {
    if (phase === 'starting') {
      // Both must settle: `crashes.report` drops a failure until `crashReports` has been loaded.
      void Promise.allSettled([lifecycle.loadPreferences(), loadAsync(FONT_FILES)]).then(
        (results) => {
          const hasFailure = results.some((result) => result.status === 'rejected');
          setPhase(hasFailure ? 'failed' : 'ready');
        },
      );
      return;
    }
    ports.shell.hideSplash();
    if (phase === 'ready') void lifecycle.startServices();
    else crashes.report('startup-failed');
  }, [phase, lifecycle, crashes, ports]);

  return { phase, retry: () => setPhase('starting') };
}
