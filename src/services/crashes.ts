import type { CrashCode, ScreenName } from '@/models/telemetry';
import type { Ports } from '@/ports';
import type { SettingsService } from './settings/types';

/** The only way to the crash reporter. An error itself never gets this far, only a code. */
export function createCrashService(deps: {
  ports: Pick<Ports, 'crashReporter' | 'shell'>;
  settings: SettingsService;
}) {
  const { ports, settings } = deps;
  let screen: ScreenName = 'Startup';

  function report(code: CrashCode): void {
    if (settings.store.getState().crashReports) ports.crashReporter?.report(code, screen);
  }
  ports.shell.subscribeToCrashes(report);

  return {
    report,
    enter(name: ScreenName): void {
      screen = name;
    },
  };
}
