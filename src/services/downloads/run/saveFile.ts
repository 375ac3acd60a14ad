import { LEADING_BYTES, nameForType, typeOfBytes } from '@/models/leadingBytes';
import type { MediaType } from '@/models/mediaType';
import { DownloadError } from '../failure';
import type { PartFile } from '../partFiles';
import type { Run } from './types';

/** Discards a file that is no photo or video, and rejects with what it was. */
export async function realTypeOf(run: Run, { path, size }: PartFile): Promise<MediaType> {
  const leading = size > 0 ? await run.ports.files.read(path, 0, LEADING_BYTES) : new Uint8Array();
  const type = typeOfBytes(leading, run.job().mime);
  if (typeof type !== 'string') return type;
  await run.parts.discard(run.id);
  throw new DownloadError(type);
}

/** Safe to repeat after a kill: the library knows bytes that it has already saved. */
export async function saveFile(run: Run): Promise<void> {
  const part = await run.parts.of(run.id);
  const { fileName, source } = run.job();
  const name = nameForType(fileName, await realTypeOf(run, part));

  const outcome = await run.library.saveDownload({ path: part.path, name, source });
  if (outcome.result === 'failed') {
    const { reason } = outcome;
    const isSpecific = reason === 'no-space' || reason === 'records-unwritable';
    throw new DownloadError(isSpecific ? reason : 'save-failed');
  }
  run.report({ type: 'saved', media: outcome.media, alreadySaved: outcome.result === 'duplicate' });
}
