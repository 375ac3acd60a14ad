// expo-media-library: next/MediaLibraryNextModule.kt and its "Modern" classes
import fs from 'node:fs';
import { posix } from 'node:path';
import { durationMsOf } from '../../../dev/phone/duration';
import { awaited, calls } from '../android/calls';
import { device, type Row } from '../android/device';
import { SHARED, copyBytes, fileUriOf, onDisk, statOf } from '../android/disk';
import * as store from '../android/mediaStore';
import { isContent, pathOf } from '../android/uris';

export const MediaType = { IMAGE: 'image', VIDEO: 'video', UNKNOWN: 'unknown' };
export const AssetField = { MODIFICATION_TIME: 'modificationTime', MEDIA_TYPE: 'mediaType' };

/** `MimeTypeMap.getFileExtensionFromUrl` finds no extension in a name with other characters. */
const TYPEABLE_NAME = /^[\w.\-()%]+$/;

const notFound = (property: string) =>
  new Error(`${property} not found. The asset may have been deleted or is no longer accessible.`);

/** Only an IllegalStateException removes the pending row, so a failed copy leaves it. */
async function createRow(uri: string, folder: string): Promise<Row> {
  const segment = uri.slice(uri.lastIndexOf('/') + 1);
  const typed = isContent(uri) || TYPEABLE_NAME.test(segment);
  if (!typed || store.mediaTypeOf(segment) === 'unknown') {
    throw new Error('Primary directory not allowed for content://media/external/file');
  }
  const row = store.insertPending(folder, decodeURIComponent(segment));
  await copyBytes(pathOf(uri)!, row.path);
  store.publish(row);
  return row;
}

function metadataOf(row: Row) {
  calls.rowsRead += 1;
  const size = row.mediaType === 'video' && statOf(row.path)?.size;
  return {
    id: store.rowUriOf(row),
    filename: posix.basename(row.path),
    mediaType: row.mediaType,
    modificationTime: row.modifiedSeconds * 1000,
    duration: size ? durationMsOf(onDisk(row.path), size) : null,
  };
}

/** Stands in for a decoder: a video needs its movie header, and a photo a JPEG's end marker. */
function hasDimensions(row: Row): boolean {
  if (row.mediaType === 'video') return metadataOf(row).duration !== null;
  return fs.readFileSync(onDisk(row.path)).subarray(-2).toString('hex') === 'ffd9';
}

export class Asset {
  constructor(readonly id: string) {}

  static create(uri: string, album?: Album) {
    return awaited('Asset.create', async () => {
      const row = await createRow(uri, album?.folder() ?? `${SHARED}/DCIM`);
      return new Asset(store.rowUriOf(row, device.habits.insertVolume));
    });
  }

  getUri = () => awaited('Asset.getUri', () => fileUriOf(this.row().path));

  getInfo = () =>
    awaited('Asset.getInfo', () => {
      if (!hasDimensions(this.row())) throw notFound('Width');
      return { ...metadataOf(this.row()), uri: fileUriOf(this.row().path) };
    });

  delete = () =>
    awaited('Asset.delete', () => {
      device.seen.deleteDialogs += 1;
      if (!device.habits.userConfirmsDelete) {
        throw new Error("User didn't grant write permission to requested files.");
      }
      store.deleteRow(this.row());
    });

  private row(): Row {
    const row = store.rowByUri(this.id);
    if (!row) throw notFound('Uri');
    return row;
  }
}

export class Album {
  constructor(readonly id: string) {}

  /** MimeType.albumRootDirectory is Pictures for videos too. */
  static create(name: string, [uri]: [string]) {
    return awaited('Album.create', async () => {
      return new Album((await createRow(uri, `${SHARED}/Pictures/${name}`)).bucket);
    });
  }

  static get(title: string) {
    return awaited('Album.get', () => {
      const row = store.queryRows()?.find(({ path }) => path.split('/').at(-2) === title);
      return row ? new Album(row.bucket) : null;
    });
  }

  static getAll() {
    return awaited('Album.getAll', () =>
      [...new Set(store.queryRows()?.map((row) => row.bucket))].map((id) => new Album(id)),
    );
  }

  folder(): string {
    const row = store.queryRows()?.find(({ bucket }) => bucket === this.id);
    if (!row) throw new Error(`Album with ID=${this.id} does not exist in MediaStore`);
    return posix.dirname(row.path);
  }
}

export class Query {
  private clauses: ((row: Row) => boolean)[] = [];
  private most = Infinity;

  album = ({ id }: Album) => this.where((row) => row.bucket === id);
  within = (_field: 'mediaType', types: string[]) =>
    this.where((row) => types.includes(row.mediaType));
  gte = (_field: 'modificationTime', ms: number) =>
    this.where((row) => row.modifiedSeconds >= Math.floor(ms / 1000));
  lte = (_field: 'modificationTime', ms: number) =>
    this.where((row) => row.modifiedSeconds <= Math.floor(ms / 1000));
  limit = (most: number) => Object.assign(this, { most });

  exe = () => awaited('Query.exe', () => this.rows().map((row) => new Asset(store.rowUriOf(row))));
  exeForMetadata = () => awaited('Query.exeForMetadata', () => this.rows().map(metadataOf));

  private where(clause: (row: Row) => boolean) {
    this.clauses.unshift(clause);
    return this;
  }

  private rows(): Row[] {
    const rows = store.queryRows();
    if (!rows) throw new Error('Could not execute a query Cursor is null');
    return this.clauses.reduce((left, clause) => left.filter(clause), rows).slice(0, this.most);
  }
}
