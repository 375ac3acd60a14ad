// Both are closed, so that no URL, file name, folder or search text can be put in a report.

export type ScreenName =
  | 'Startup'
  | 'Onboarding'
  | 'Consent'
  | 'Statuses'
  | 'Preview'
  | 'Link'
  | 'Downloads'
  | 'Library'
  | 'Storage'
  | 'Settings'
  | 'Accounts'
  | 'Help'
  | 'Privacy';

export type CrashCode =
  'startup-failed' | 'render-failed' | 'uncaught-error' | 'unhandled-rejection';
