import { isPresent } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import type { Records } from '../context';

/** A status that grows gets a new hash. These are the deletes that must follow it there. */
export function grownSinceDeleted({ catalog, ledger }: Records, listing: readonly StatusItem[]) {
  // A file that is still listed under its old hash has not grown: it only shares the name.
  const listed = new Set(listing.map((item) => item.originHash));
  const deletedHere = new Set(
    [...ledger.deletes.values()].filter(({ id }) => !listed.has(id)).map(({ name }) => name),
  );

  function wasDeleted({ name, size, originHash }: StatusItem): boolean {
    if (catalog.withHash(originHash).length > 0 || ledger.deletes.has(originHash)) return false;
    const shorter = catalog
      .copiesOfStatus(name)
      .filter((media) => media.sizeBytes < size && !listed.has(media.originHash));
    return !shorter.some(isPresent) && (shorter.length > 0 || deletedHere.has(name));
  }

  return listing.filter(wasDeleted).map(({ originHash, name }) => ({ id: originHash, name }));
}
