import type { CrashCode } from '@/models/telemetry';
import type { ShellPort } from '@/ports';

declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(): void;
    onHandled(): void;
  }): void;
};

export function watchForCrashes(): ShellPort['subscribeToCrashes'] {
  const listeners = new Set<(code: CrashCode) => void>();
  const report = (code: CrashCode) => listeners.forEach((listener) => listener(code));

  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      report('uncaught-error');
    } finally {
      handleAsUsual(error, isFatal);
    }
  });

  // Hermes holds one tracker. React Native takes it for LogBox in a debug build, and only there.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: () => report('unhandled-rejection'),
      onHandled() {},
    });
  }

  return (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}
