import type { MediaKind } from '@/models/media';

export interface KeyValuePort {
  keys(): Promise<string[]>;
  /** Rejects with `unreadable` for a value that cannot be read, such as one over 2 MB. */
  get(key: string): Promise<string | null>;
  /** One transaction. Rejects with `no-space` when the store or the disk is full. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Read-only by design: the grant allows writing, and the app never does. */
export interface StatusFolderPort {
  /** Opens the system picker at a document URI. Gives the granted tree URI, or null on cancel. */
  pick(hintUri: string): Promise<string | null>;
  /** Document URIs of all children, subfolders too. Rejects with `grant-lost`. */
  list(folderUri: string): Promise<string[]>;
  /** 0 for an empty or a missing file. Blocks JavaScript on a phone. */
  size(fileUri: string): Promise<number>;
  /** Milliseconds, or null for a folder or a missing file. Blocks JavaScript on a phone. */
  modifiedAt(fileUri: string): Promise<number | null>;
}

/** A place in the app's private storage. Segments are plain names, never encoded. */
export type PrivatePath = readonly [root: 'cache' | 'documents', ...segments: string[]];

export interface PrivateFilesPort {
  /** Copies a status or gallery file, making folders and overwriting. `not-found`, `no-space`. */
  copyIn(fromUri: string, to: PrivatePath): Promise<void>;
  /** Renames a file within its folder. */
  rename(path: PrivatePath, name: string): Promise<void>;
  /** Null for a missing file. */
  size(path: PrivatePath): Promise<number | null>;
  /** Up to `length` bytes; fewer at the end of the file. */
  read(path: PrivatePath, offset: number, length: number): Promise<Uint8Array>;
  /** MD5, in hex. */
  digest(path: PrivatePath): Promise<string>;
  /** The names in a folder; none for a missing one. */
  list(folder: PrivatePath): Promise<string[]>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: PrivatePath): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface GalleryFile {
  /** The media store's row. It outlives a rename or a spell in the Gallery's bin. */
  uri: string;
  name: string;
  kind: MediaKind;
  modifiedAt: number;
  durationMs: number | null;
}

/** This install's files in Pictures/Amberkeep and Movies/Amberkeep, and no others. */
export interface GalleryPort {
  /** Rejects when the query fails, so an empty answer can be trusted. */
  list(): Promise<GalleryFile[]>;
  /** Copies a file in under its own name. The answer has the name it really got. `no-space`. */
  add(from: PrivatePath, kind: MediaKind): Promise<GalleryFile>;
  /** The URI can change. Rejects with `not-found` or `outside-app-folders`. */
  rename(uri: string, name: string): Promise<GalleryFile>;
  /** Rejects with `not-found` when it was already gone, or with `outside-app-folders`. */
  remove(uri: string): Promise<void>;
  /** Null for a missing file. */
  size(uri: string): Promise<number | null>;
  /** MD5, in hex. Rejects with `not-found`. */
  digest(uri: string): Promise<string>;
}
