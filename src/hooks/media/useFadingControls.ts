import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/limits';
import { useApp } from '@/hooks/app';

const IDLE_MS = 3 * SECOND_MS;

export type FadingControls = ReturnType<typeof useFadingControls>;

/** Controls that fade when left alone, though not while `held` or under a dialog. */
export function useFadingControls(held: boolean) {
  const { chrome, ports } = useApp();
  const covered = useStore(chrome, (state) => state.overlays.length > 0);
  // A new object, even an equal one, starts the wait again.
  const [showing, setShowing] = useState({ shown: true });

  useEffect(() => {
    if (!showing.shown || held || covered) return;
    return ports.clock.after(IDLE_MS, () => setShowing({ shown: false }));
  }, [showing, held, covered, ports]);

  return {
    shown: showing.shown,
    wake: () => setShowing({ shown: true }),
    toggle: () => setShowing(({ shown }) => ({ shown: !shown })),
  };
}
