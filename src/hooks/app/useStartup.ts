import { useEffect, useState } from 'react';
import { useApp } from './useApp';

export function useStartup() {
  const { lifecycle, crashes, ports } = useApp();
  const [phase, setPhase] = useState<'starting' | 'ready' | 'failed'>('starting');

  useEffect(() => {
    if (phase === 'starting') {
      lifecycle.prepare().then(
        () => setPhase('ready'),
        () => setPhase('failed'),
      );
      return;
    }
    ports.shell.hideSplash();
    if (phase === 'ready') void lifecycle.wake();
    else crashes.report('startup-failed');
  }, [phase, lifecycle, crashes, ports]);

  return { phase, retry: () => setPhase('starting') };
}
