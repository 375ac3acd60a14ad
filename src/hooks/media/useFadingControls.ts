import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/limits';
import { useApp } from '@/hooks/app';

const IDLE_TIMEOUT_MS = 3 * SECOND_MS;

export type FadingControls = ReturnType<typeof useFadingControls>;

/** Controls that fade when idle, except while `pinned`, under a dialog or with a screen reader. */
export function useFadingControls(pinned: boolean) {
  const { chrome, ports } = useApp();
  const hasOverlay = useStore(chrome, (state) => state.overlays.length > 0);
  // An object, so that every `show` call restarts the timeout.
  const [state, setState] = useState({ visible: true });

  useEffect(() => {
    if (!state.visible || pinned || hasOverlay) return;
    return ports.clock.after(IDLE_TIMEOUT_MS, async () => {
      if (!(await ports.shell.isScreenReaderEnabled())) setState({ visible: false });
    });
  }, [state, pinned, hasOverlay, ports]);

  return {
    visible: state.visible,
    show: () => setState({ visible: true }),
    toggle: () => setState(({ visible }) => ({ visible: !visible })),
  };
}
