import { EDITIONS } from '@/constants/sources';
import { mediaTypeOfName } from './mediaType';
import { EDITION_IDS, type Edition, type GrantedFolder } from './settings';

const DOCUMENTS = 'content://com.android.externalstorage.documents/document/';

export type FolderProblem = 'wrong-name' | 'no-media' | 'unreadable';

export type GrantOutcome =
  | { result: 'granted'; folder: GrantedFolder; remembered: boolean }
  | { result: 'refused'; problem: FolderProblem; folderName: string }
  | { result: 'cancelled' | 'no-picker' };

function homeOf(edition: Edition): string {
  const { packageName, name } = EDITIONS[edition];
  return `Android/media/${packageName}/${name}`;
}

/** Holds a numbered folder for each account, with a `Media` folder in each. */
export const accountsPath = (edition: Edition) => `${homeOf(edition)}/accounts`;

export function statusesPath(edition: Edition, accountId?: string): string {
  const home = accountId ? `${accountsPath(edition)}/${accountId}` : homeOf(edition);
  return `${home}/Media/.Statuses`;
}

/** A tree or document URI ends in one encoded segment, `<volume>:<path>`. */
const documentIdOf = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

export const hintAtPath = (path: string) => DOCUMENTS + encodeURIComponent(`primary:${path}`);
export const hintAtFolder = (folderUri: string) => DOCUMENTS + documentIdOf(folderUri);

export function pathOf(uri: string): string {
  return decodeURIComponent(documentIdOf(uri)).replace(/^[^/:]*:|\/$/g, '');
}

export function nameOf(uri: string): string {
  const path = pathOf(uri);
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Compares whole segments, since one edition's package and name begin with the other's. */
export function editionOf(folderUri: string): Edition | undefined {
  const segments = pathOf(folderUri).toLowerCase().split('/');
  const namedBy = (field: 'packageName' | 'name') =>
    EDITION_IDS.find((edition) => segments.includes(EDITIONS[edition][field].toLowerCase()));
  return namedBy('packageName') ?? namedBy('name');
}

export const isNamedStatuses = (folderUri: string) => /^\.?statuses$/i.test(nameOf(folderUri));

export function holdsStatuses(childUris: readonly string[]): boolean {
  return childUris.some((uri) => {
    const name = nameOf(uri);
    return name === '.nomedia' || mediaTypeOfName(name) !== null;
  });
}
