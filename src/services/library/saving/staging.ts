import { STAGING_PATH } from '@/constants/paths';
import type { PrivatePath } from '@/ports';
import { newId } from '@/utils/id';
import type { LibraryPorts } from '../context';

// If this fails, `sweepStaging` removes `path` at the next start-up.
const tryRemovePath = ({ files }: LibraryPorts, path: PrivatePath) =>
  files.remove(path).catch(() => undefined);

export const sweepStaging = (ports: LibraryPorts) => tryRemovePath(ports, STAGING_PATH);

/** Calls `callback` with a temporary path that ends in `name`, and then removes its directory. */
export async function withStagingPath<T>(
  ports: LibraryPorts,
  name: string,
  callback: (path: PrivatePath) => Promise<T>,
): Promise<T> {
  const directory: PrivatePath = [...STAGING_PATH, newId()];
  try {
    return await callback([...directory, name]);
  } finally {
    await tryRemovePath(ports, directory);
  }
}
