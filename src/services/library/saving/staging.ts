import type { PrivatePath } from '@/ports';
import { newId } from '@/utils/id';
import type { LibraryPorts } from '../context';

const STAGING: PrivatePath = ['cache', 'staging'];

// What cannot be removed now goes at the next start.
const discard = ({ files }: LibraryPorts, path: PrivatePath) =>
  files.remove(path).catch(() => undefined);

export const sweepStaging = (ports: LibraryPorts) => discard(ports, STAGING);

/** Lends a place in the cache for a file of this name. */
export async function withStagingPath<T>(
  ports: LibraryPorts,
  name: string,
  work: (path: PrivatePath) => Promise<T>,
): Promise<T> {
  const folder: PrivatePath = [...STAGING, newId()];
  try {
    return await work([...folder, name]);
  } finally {
    await discard(ports, folder);
  }
}
