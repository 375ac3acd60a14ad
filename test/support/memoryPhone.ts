import { GIB } from '@/constants/limits';
import { originHashOf, type SavedMedia } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import { PortError, type GalleryFile, type PrivatePath, type ShellPort } from '@/ports';
import type { LibraryPorts } from '@/services/library/context';
import { systemClock } from '@/utils/clock';

export type MemoryPhone = ReturnType<typeof createMemoryPhone>;

const keyOf = (path: PrivatePath) => path.join('/');

/**
 * The library's ports with nothing on disk, for work on a hundred thousand records. Files have
 * sizes but no bytes. It is in the background, so long work runs without pausing.
 */
export function createMemoryPhone() {
  const values = new Map<string, string>();
  const rows = new Map<string, GalleryFile>();
  const sizes = new Map<string, number>();
  const privateSizes = new Map<string, number>();
  let lastRow = 0;

  function existing<T>(map: Map<string, T>, key: string): T {
    if (!map.has(key)) throw new PortError('not-found');
    return map.get(key)!;
  }

  function putRow(file: GalleryFile, size: number): GalleryFile {
    rows.set(file.uri, file);
    sizes.set(file.uri, size);
    return file;
  }

  const ports: LibraryPorts = {
    clock: systemClock,
    shell: { isForeground: () => false } as ShellPort,
    keyValue: {
      keys: async () => [...values.keys()],
      get: async (key) => values.get(key) ?? null,
      setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
      removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    },
    statusFolders: {
      pick: async () => null,
      list: async () => [],
      size: async (uri) => sizes.get(uri) ?? 0,
      modifiedAt: async () => 0,
    },
    files: {
      copyIn: async (uri, to) => void privateSizes.set(keyOf(to), existing(sizes, uri)),
      async rename(path, name) {
        const size = existing(privateSizes, keyOf(path));
        privateSizes.delete(keyOf(path));
        privateSizes.set([...path.slice(0, -1), name].join('/'), size);
      },
      size: async (path) => privateSizes.get(keyOf(path)) ?? null,
      read: async (_path, _offset, length) => new Uint8Array(length),
      digest: async (path) => String(existing(privateSizes, keyOf(path))),
      list: async () => [],
      async remove(path) {
        for (const key of privateSizes.keys()) {
          if (`${key}/`.startsWith(`${keyOf(path)}/`)) privateSizes.delete(key);
        }
      },
      freeBytes: async () => 64 * GIB,
    },
    gallery: {
      list: async () => [...rows.values()],
      async add(from, kind) {
        const uri = `content://media/external/file/${++lastRow}`;
        const file = { uri, name: from.at(-1)!, kind, modifiedAt: Date.now(), durationMs: null };
        return putRow(file, existing(privateSizes, keyOf(from)));
      },
      rename: async (uri, name) => putRow({ ...existing(rows, uri), name }, existing(sizes, uri)),
      async remove(uri) {
        existing(rows, uri);
        rows.delete(uri);
        sizes.delete(uri);
      },
      size: async (uri) => sizes.get(uri) ?? null,
      digest: async (uri) => String(existing(sizes, uri)),
    },
  };

  return {
    ports,
    /** The key-value store itself. */
    values,
    addToGallery(media: SavedMedia) {
      const { fileUri: uri, displayName: name, kind, durationMs = null } = media;
      const modifiedAt = media.fileModifiedAt ?? media.createdAt;
      putRow({ uri, name, kind, modifiedAt, durationMs }, media.sizeBytes);
    },
    addStatus(name: string, size: number): StatusItem {
      const uri = `content://statuses/${name}`;
      sizes.set(uri, size);
      const origin = { folderUri: 'content://statuses', originHash: originHashOf(name, size) };
      return { uri, name, kind: 'image', size, modifiedAt: 0, ...origin };
    },
  };
}
