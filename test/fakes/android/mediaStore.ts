import fs from 'node:fs';
import { posix } from 'node:path';
import mime from 'mime';
import { device, type Row } from './device';
import { erase, makeFolders, onDisk, statOf } from './disk';

const TABLES = { image: 'images/media', video: 'video/media', unknown: 'file' };

export const rowUriOf = (row: Row, volume = 'external') =>
  `content://media/${volume}/${TABLES[row.mediaType]}/${row.id}`;

/** Java's `hashCode` of the folder's path in lower case. */
const bucketOf = (folder: string) =>
  String([...folder.toLowerCase()].reduce((hash, c) => (hash * 31 + c.charCodeAt(0)) | 0, 0));

export function mediaTypeOf(name: string): Row['mediaType'] {
  const type = mime.getType(name)?.split('/')[0];
  return type === 'image' || type === 'video' ? type : 'unknown';
}

const isVisible = (row: Row) => row.owned || !device.habits.hidesOthersFiles;

/** What a query on the whole table can see, or null for a null cursor. */
export function queryRows(): Row[] | null {
  if (!device.habits.mediaStoreAnswers) return null;
  return [...device.rows.values()].filter((row) => row.state === 'published' && isVisible(row));
}

/** A query on a row's own URI also finds it while it is pending or in the bin. */
export function rowByUri(uri: string): Row | undefined {
  const row = device.rows.get(Number(/^content:\/\/media\/.*\/(\d+)$/.exec(uri)?.[1]));
  return device.habits.mediaStoreAnswers && row && isVisible(row) ? row : undefined;
}

export const rowByPath = (path: string) => device.rowsByPath.get(path.toLowerCase());

function place(row: Row, path: string) {
  device.rowsByPath.delete(row.path.toLowerCase());
  Object.assign(row, { path, bucket: bucketOf(posix.dirname(path)) });
  device.rowsByPath.set(path.toLowerCase(), row);
}

/** Gives a row to a file that is already on the disk. */
export function scanFile(path: string, fields: Partial<Row> = {}): Row {
  const row: Row = {
    id: ++device.lastRowId,
    path,
    bucket: '',
    mediaType: mediaTypeOf(path),
    modifiedSeconds: Math.floor(statOf(path)!.mtimeMs / 1000),
    owned: true,
    state: 'published',
    ...fields,
  };
  device.rows.set(row.id, row);
  place(row, path);
  return row;
}

export function insertPending(folder: string, wanted: string): Row {
  const { name, ext } = posix.parse(wanted.replace(/[/:]/g, '_'));
  let path = `${folder}/${name}${ext}`;
  for (let copy = device.habits.firstClashNumber; rowByPath(path); copy++) {
    path = `${folder}/${name} (${copy})${ext}`;
  }
  makeFolders(folder);
  fs.writeFileSync(onDisk(path), '');
  return scanFile(path, { state: 'pending' });
}

export function publish(row: Row) {
  row.state = 'published';
  row.modifiedSeconds = Math.floor(
    (statOf(row.path)!.mtimeMs + device.habits.rowTimeSkewMs) / 1000,
  );
}

export function deleteRow(row: Row) {
  erase(row.path);
  device.rows.delete(row.id);
  device.rowsByPath.delete(row.path.toLowerCase());
}

/** As a gallery app does it, through the store. */
export function moveRow(row: Row, path: string) {
  makeFolders(posix.dirname(path));
  fs.renameSync(onDisk(row.path), onDisk(path));
  place(row, path);
}

export function moveByPath(from: string, to: string) {
  const row = rowByPath(from);
  fs.renameSync(onDisk(from), onDisk(to));
  if (!row || device.habits.rowOnMove === 'stays-behind') return;
  if (device.habits.rowOnMove === 'follows') return place(row, to);
  deleteRow(row);
  scanFile(to);
}

export function deleteByPath(path: string) {
  const row = rowByPath(path);
  if (row && device.habits.rowOnDelete === 'follows') deleteRow(row);
  else erase(path);
}
