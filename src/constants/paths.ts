/** The private directory for temporary copies. The library empties it at start-up. */
export const STAGING_PATH = ['cache', 'staging'] as const;
