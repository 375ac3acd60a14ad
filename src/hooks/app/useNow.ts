import { useEffect, useState } from 'react';
import { useApp } from './useApp';

/** The time, renewed at an interval and on return to the app. */
export function useNow(everyMs: number): number {
  const { clock, shell } = useApp().ports;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const tick = () => setNow(clock.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = shell.subscribeToForeground(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, shell, everyMs]);

  return now;
}
