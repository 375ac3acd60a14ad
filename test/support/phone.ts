import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@/constants/limits';
import { GALLERY_FOLDERS } from '@/constants/sources';
import type { MediaKind } from '@/models/media';
import {
  createNodePhone,
  documentUriOf,
  statusFolderOf,
  type NodePhoneOptions,
} from '../../dev/phone';
import { blockExternalRequests } from './recordRequests';

export { documentUriOf, statusFolderOf, treeUriOf } from '../../dev/phone';

export const STANDARD_FOLDER = statusFolderOf('standard');
export const BUSINESS_FOLDER = statusFolderOf('business');

const FORMATS = {
  image: { extension: 'jpg', signature: 'ffd8ffe000104a46494600' },
  video: { extension: 'mp4', signature: '000000186674797069736f6d0000020069736f6d6d703431' },
};

export interface FileOptions {
  /** Decides the default name and bytes. An image, unless the name ends in `.mp4`. */
  kind?: MediaKind;
  name?: string;
  /** Unique by default. */
  bytes?: Uint8Array | string;
  /** By the phone's clock. An hour by default. */
  ageMs?: number;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

interface TestPhoneOptions extends Omit<NodePhoneOptions, 'dir'> {
  /** Makes the content of a file that is added with none. */
  bytesOf?(kind: MediaKind): Uint8Array;
}

/** They begin as the kind's files do, but cannot be decoded. */
const uniqueBytes = (kind: MediaKind) =>
  Buffer.concat([Buffer.from(FORMATS[kind].signature, 'hex'), randomBytes(256)]);

/** The dev phone on a temporary folder. Call `dispose` after the test. */
export function createTestPhone({ bytesOf = uniqueBytes, ...options }: TestPhoneOptions = {}) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'amberkeep-'));
  const { ports, controls } = createNodePhone({ ...options, dir });
  blockExternalRequests(ports);

  const kindOf = ({ kind, name }: FileOptions) =>
    kind ?? (name?.endsWith('.mp4') ? 'video' : 'image');
  const makeFolder = (folder: string) =>
    void fs.mkdirSync(path.join(dir, folder), { recursive: true });

  function addFile(folder: string, file: FileOptions = {}) {
    const { extension } = FORMATS[kindOf(file)];
    const name = file.name ?? `${randomBytes(16).toString('hex')}.${extension}`;
    const bytes = Buffer.from(file.bytes ?? bytesOf(kindOf(file)));
    const modifiedAt = ports.clock.now() - (file.ageMs ?? HOUR_MS);
    const onDisk = path.join(dir, folder, name);
    makeFolder(folder);
    fs.writeFileSync(onDisk, bytes);
    fs.utimesSync(onDisk, new Date(modifiedAt), new Date(modifiedAt));
    return { name, bytes, modifiedAt, path: onDisk };
  }

  function filesIn(folder: string) {
    const onDisk = path.join(dir, folder);
    const entries = fs.existsSync(onDisk) ? fs.readdirSync(onDisk, { withFileTypes: true }) : [];
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name }) => ({ folder, name, path: path.join(onDisk, name) }));
  }
  const savedFiles = () => Object.values(GALLERY_FOLDERS).flatMap(filesIn);

  return {
    dir,
    ports,
    controls,
    makeFolder,
    addFile,
    /** Makes a folder, grants it and gives its tree URI. */
    grant(folder = STANDARD_FOLDER) {
      makeFolder(folder);
      return controls.grant(folder);
    },
    addStatus({ folder = STANDARD_FOLDER, ...file }: FileOptions & { folder?: string } = {}) {
      const added = addFile(folder, file);
      return { ...added, uri: documentUriOf(folder, added.name) };
    },
    /** Puts a file in the app's gallery folders behind its back. */
    addToGallery: (file: FileOptions = {}) => addFile(GALLERY_FOLDERS[kindOf(file)], file),
    /** What is on disk in Pictures/Amberkeep, then Movies/Amberkeep. */
    gallery: () => savedFiles().map((file) => ({ ...file, bytes: fs.readFileSync(file.path) })),
    galleryNames: () =>
      savedFiles()
        .map(({ name }) => name)
        .sort(),
    dispose() {
      controls.cutSockets();
      fs.rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
