import fs from 'node:fs';
import path from 'node:path';
import { exportSite } from '../../../dev/bundler';

export const SITE_FOLDER = path.join(__dirname, '../../../.build/site');

/** Builds the dev page once for a whole run. REUSE_BUILD=1 keeps the last one. */
export default async function buildSite() {
  const isBuilt = fs.existsSync(path.join(SITE_FOLDER, 'index.html'));
  if (!(isBuilt && process.env.REUSE_BUILD === '1')) await exportSite(SITE_FOLDER);
}
