import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '@/constants/limits';
import { useApp } from '@/hooks/app';
import { useFormats } from '@/hooks/language';

/** Unlike `useNow`, this re-renders only when the words change: once an hour for most tiles. */
export function useAge(time: number): string {
  const { clock, shell } = useApp().ports;
  const formats = useFormats();

  const subscribe = useCallback(
    (check: () => void) => {
      const timer = setInterval(check, MINUTE_MS);
      const unsubscribe = shell.subscribeToForeground(check);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [shell],
  );
  return useSyncExternalStore(subscribe, () => formats.age(time, clock.now()));
}
