type ErrorHandler = (error: Error, isFatal: boolean) => void;

/** Sets the globals of a release build on Hermes, and gives a way to crash it. */
export function installRuntime() {
  const fatalErrors: Error[] = [];
  let handler: ErrorHandler = (error) => void fatalErrors.push(error);
  let tracker: { onUnhandled(id: number, error: Error): void } | undefined;

  Object.assign(globalThis, {
    __DEV__: false,
    ErrorUtils: {
      getGlobalHandler: () => handler,
      setGlobalHandler: (next: ErrorHandler) => (handler = next),
    },
    HermesInternal: { enablePromiseRejectionTracker: (next: typeof tracker) => (tracker = next) },
  });

  return {
    /** What reached React Native's own handler, which ends the app. */
    fatalErrors,
    crash(kind: 'uncaught-error' | 'unhandled-rejection') {
      const error = new Error('Could not read holiday.jpg');
      if (kind === 'uncaught-error') handler(error, true);
      else tracker?.onUnhandled(0, error);
    },
  };
}
