import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { GALLERY_FOLDERS } from '@/constants/sources';
import { PortError, type GalleryFile, type GalleryPort } from '@/ports';
import { makeParent, md5Of, namesIn, plainName, withFileErrors, type Disk } from './disk';
import { durationMsOf } from './duration';
import { APP_FOLDER } from './layout';
import { galleryUriOf, MEDIA_STORE, scannedKind } from './uris';

/** Stays with a file when it is renamed or moved. Hard links are told apart by name. */
function rowIdOf(stats: fs.Stats, name: string): number {
  const identity = `${stats.ino}:${stats.birthtimeMs}:${stats.nlink > 1 ? name : ''}`;
  return createHash('md5').update(identity).digest().readUIntBE(0, 6);
}

export function createGallery(disk: Disk) {
  const lastSeenAt = new Map<string, string>();
  const durations = new Map<string, number | null>();

  function describe(file: string): GalleryFile | null {
    const name = path.basename(file);
    const kind = scannedKind(name);
    const stats = fs.lstatSync(file, { throwIfNoEntry: false });
    if (!kind || !stats?.isFile()) return null;
    const uri = galleryUriOf(kind, rowIdOf(stats, name));
    const version = `${uri}:${stats.size}:${stats.mtimeMs}`;
    if (kind === 'video' && !durations.has(version)) {
      durations.set(version, durationMsOf(file, stats.size));
    }
    lastSeenAt.set(uri, file);
    // The media store keeps whole seconds.
    const modifiedAt = Math.floor(stats.mtimeMs / 1000) * 1000;
    return { uri, name, kind, modifiedAt, durationMs: durations.get(version) ?? null };
  }

  const scan = () =>
    Object.values(GALLERY_FOLDERS)
      .map(disk.resolveShared)
      .flatMap((folder) => namesIn(folder).map((name) => path.join(folder, name)))
      .flatMap((file) => describe(file) ?? []);

  function find(uri: string): string | undefined {
    const file = lastSeenAt.get(uri);
    if (file && describe(file)?.uri === uri) return file;
    return scan().some((row) => row.uri === uri) ? lastSeenAt.get(uri) : undefined;
  }

  function fileOf(uri: string): string {
    if (!uri.startsWith(MEDIA_STORE)) throw new PortError('outside-app-folders');
    const file = find(uri);
    if (!file) throw new PortError('not-found');
    return file;
  }

  function moveIn(from: string, folder: string, wanted: string): GalleryFile {
    if (!scannedKind(plainName(wanted))) throw new PortError('unknown');
    const { name: stem, ext } = path.parse(wanted);
    const itself = path.relative(folder, from);
    const others = namesIn(folder).filter((name) => name !== itself);
    // Android's shared storage ignores case.
    const taken = new Set(others.map((name) => name.toLowerCase()));
    let name = wanted;
    for (let copy = 1; taken.has(name.toLowerCase()); copy++) name = `${stem} (${copy})${ext}`;
    const to = path.join(folder, name);
    makeParent(to);
    fs.renameSync(from, to);
    return describe(to)!;
  }

  const port = withFileErrors<GalleryPort>({
    list: async () => scan(),
    async add(from, kind) {
      const source = disk.resolvePrivate(from);
      const pending = disk.resolve(APP_FOLDER, 'pending', randomUUID());
      try {
        await disk.copy(source, pending);
        return moveIn(pending, disk.resolveShared(GALLERY_FOLDERS[kind]), path.basename(source));
      } finally {
        fs.rmSync(pending, { force: true });
      }
    },
    async rename(uri, name) {
      const file = fileOf(uri);
      return moveIn(file, path.dirname(file), name);
    },
    remove: async (uri) => fs.unlinkSync(fileOf(uri)),
    async size(uri) {
      const file = find(uri);
      return file ? fs.statSync(file).size : null;
    },
    digest: async (uri) => md5Of(fileOf(uri)),
  });

  return { port, fileOf };
}
