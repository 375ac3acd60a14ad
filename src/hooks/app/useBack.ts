import { useEffect, useEffectEvent } from 'react';
import { useApp } from './useApp';

/** Takes over the Back button while `active`. */
export function useBack(active: boolean, onBack: () => void): void {
  const { shell } = useApp().ports;
  const handle = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    return shell.subscribeToBack(() => {
      handle();
      return true;
    });
  }, [active, shell]);
}
