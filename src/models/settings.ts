import * as v from 'valibot';

export const EDITION_IDS = ['standard', 'business'] as const;
export const RETENTION_DAYS = [0, 7, 30, 90] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const AUTOSAVE_KINDS = ['both', 'image', 'video'] as const;
export const SORT_FIELDS = ['date', 'name', 'size'] as const;
export const LANGUAGES = ['en', 'es', 'pt-BR', 'fr', 'de', 'id', 'hi', 'ar'] as const;
export const COLUMN_COUNTS = [2, 3, 4, 5] as const;

export type Edition = (typeof EDITION_IDS)[number];
export type Language = (typeof LANGUAGES)[number];

export const grantedFolderSchema = v.object({
  uri: v.string(),
  edition: v.picklist(EDITION_IDS),
  /** The user's name for the account; null shows a numbered one. */
  label: v.nullable(v.string()),
});
export type GrantedFolder = v.InferOutput<typeof grantedFolderSchema>;

export const settingsSchema = v.object({
  edition: v.picklist(EDITION_IDS),
  /** The active one of `folders`. */
  statusFolderUri: v.nullable(v.string()),
  folders: v.array(grantedFolderSchema),
  /** Shows every folder of the edition together. */
  allAccounts: v.boolean(),
  hideSaved: v.boolean(),
  autosave: v.boolean(),
  backgroundAutosave: v.boolean(),
  backgroundKinds: v.picklist(AUTOSAVE_KINDS),
  backgroundRanAt: v.nullable(v.number()),
  wifiOnly: v.boolean(),
  /** 0 keeps history for ever. */
  historyRetentionDays: v.picklist(RETENTION_DAYS),
  layout: v.picklist(['grid', 'list']),
  columns: v.picklist(COLUMN_COUNTS),
  sort: v.picklist(SORT_FIELDS),
  sortDescending: v.boolean(),
  theme: v.picklist(THEME_CHOICES),
  language: v.picklist(['system', ...LANGUAGES]),
  adsConsent: v.picklist(['unset', 'granted', 'denied']),
  crashReports: v.boolean(),
  onboarded: v.boolean(),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  edition: 'standard',
  statusFolderUri: null,
  folders: [],
  allAccounts: false,
  hideSaved: false,
  autosave: false,
  backgroundAutosave: false,
  backgroundKinds: 'both',
  backgroundRanAt: null,
  wifiOnly: false,
  historyRetentionDays: 0,
  layout: 'grid',
  columns: 3,
  sort: 'date',
  sortDescending: true,
  theme: 'system',
  language: 'system',
  adsConsent: 'unset',
  crashReports: false,
  onboarded: false,
};
