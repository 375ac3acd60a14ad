import type { StackRoutes, TabRoutes } from './routes';

// Both are closed, so that no URL, file name, folder or search text can be put in a report.

export type ScreenName = 'Startup' | keyof StackRoutes | keyof TabRoutes;

export type CrashCode =
  'startup-failed' | 'render-failed' | 'uncaught-error' | 'unhandled-rejection';
