import type { Edition } from '@/models/settings';

/** The app's private storage, which no picker or URI can reach. */
export const APP_FOLDER = '.app';
export const RECORDS_FOLDER = `${APP_FOLDER}/records`;

const EDITION_HOMES = {
  standard: 'Android/media/com.whatsapp/WhatsApp',
  business: 'Android/media/com.whatsapp.w4b/WhatsApp Business',
};

/** Where WhatsApp keeps statuses, with an account id in the layout of newer installs. */
export function statusFolderOf(edition: Edition, account?: string): string {
  return `${EDITION_HOMES[edition]}${account ? `/accounts/${account}` : ''}/Media/.Statuses`;
}
