import type { GalleryFile, PrivatePath } from '@/ports';
import type { Interceptor } from '../../support/faults';
import type { TestPhone } from '../../support/phone';

/** A gallery that numbers every name it is given, as Android does on a clash. */
export const numbersEveryName =
  ({ ports: { gallery } }: TestPhone): Interceptor =>
  async (call, proceed) => {
    if (call !== 'gallery.add' && call !== 'gallery.rename') return proceed();
    const file: GalleryFile = await proceed();
    return gallery.rename(file.uri, file.name.replace('.', ' (1).'));
  };

/** A gallery that renames by copying and then deleting. `between` runs after the copy. */
export const renamesByCopying =
  ({ ports: { gallery, files } }: TestPhone, between = async () => {}): Interceptor =>
  async (call, proceed, [uri, name]) => {
    if (call !== 'gallery.rename') return proceed();
    const path: PrivatePath = ['cache', 'renaming', name];
    await files.copyIn(uri, path);
    const copy = await gallery.add(path, 'image');
    await between();
    await gallery.remove(uri);
    return copy;
  };

/** A media store that counts its rows from one, so that a rebuild gives old numbers to other files. */
export function createCountedRows() {
  const PREFIX = 'content://media/counted/';
  let rows: string[] = [];
  const inward = (value: unknown) =>
    String(value).startsWith(PREFIX) ? rows[Number(String(value).slice(PREFIX.length))] : value;
  function outward(file: GalleryFile): GalleryFile {
    if (!rows.includes(file.uri)) rows.push(file.uri);
    return { ...file, uri: PREFIX + rows.indexOf(file.uri) };
  }

  const interceptor: Interceptor = async (call, proceed, args) => {
    args[0] = inward(args[0]);
    const answer = await proceed();
    if (call === 'gallery.list') return answer.map(outward);
    return call === 'gallery.add' || call === 'gallery.rename' ? outward(answer) : answer;
  };

  return { interceptor, rebuild: () => void (rows = [...rows.slice(1), rows[0]]) };
}
