import { PortError, type ShellPort } from '@/ports';
import { createListeners } from '../phone/listeners';
import type { PhoneLink } from './connect';

export function createShell({ remote, events, system, pressBack }: PhoneLink): ShellPort {
  const { keepAwake, vibrate, hideSplash, setWindowColor } = remote('shell');
  const foregroundChanges = createListeners<boolean>();
  const isShowing = () => !system.getState().away && document.visibilityState === 'visible';
  let foreground = isShowing();

  function setForeground(next: boolean) {
    if (next === foreground) return;
    foreground = next;
    foregroundChanges.emit(next);
  }

  // A window that was only out of focus stayed visible, yet coming back to it is a return.
  function leaveOrReturn() {
    setForeground(false);
    setForeground(isShowing());
  }

  system.subscribe(() => setForeground(isShowing()));
  document.addEventListener('visibilitychange', leaveOrReturn);
  window.addEventListener('focus', leaveOrReturn);
  window.addEventListener('unhandledrejection', () => events.crashes.emit('unhandled-rejection'));
  // Events without an error are the browser's own notices, such as a late ResizeObserver.
  window.addEventListener('error', ({ error }) => error && events.crashes.emit('uncaught-error'));
  // Captured, because text fields keep their key events to themselves.
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && pressBack(), true);

  return {
    isForeground: () => foreground,
    subscribeToForeground: foregroundChanges.subscribe,
    subscribeToBack: events.back.subscribe,
    subscribeToCrashes: events.crashes.subscribe,
    languages: () => [...navigator.languages],
    readClipboard: () =>
      navigator.clipboard.readText().catch(() => Promise.reject(new PortError('unknown'))),
    // A browser cannot detect a screen reader.
    isScreenReaderEnabled: async () => false,
    keepAwake,
    vibrate,
    hideSplash,
    setWindowColor(windowColor) {
      system.setState({ windowColor });
      void setWindowColor(windowColor);
    },
  };
}
