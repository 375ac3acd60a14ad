import { isPlaceholderImage } from '@/models/downloadJob';
import type { RemoteFile } from '@/models/link';
import { getFileSize } from '@/models/linkAnswer';
import { DownloadError } from '../failure';
import type { PartFile } from '../partFiles';
import { isPieceOf } from '../remote';
import { realTypeOf } from './saveFile';
import { transfer } from './transfer';
import type { Run } from './types';

// A resume, a fresh start, and one more in case the file changed under that.
const MAX_TRIES = 3;

/** Downloads the complete file into the job's directory, and returns its size. */
export async function fetchFile(run: Run): Promise<number> {
  const { id, parts, remote } = run;
  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const file = await remote.locate(run.job().url);
    if (isPlaceholderImage(run.job(), file.mime)) throw new DownloadError('link-expired');
    if (!(await remote.matchesPartFile(file, run.job(), await parts.of(id)))) {
      await parts.discard(id);
      run.report({ type: 'described', file });
    }
    const size = await fetchRest(run, file, await parts.of(id));
    if (size !== null) return size;
    await parts.discard(id);
  }
  throw new DownloadError('keeps-changing');
}

/** Returns null if the server's responses are inconsistent, so the bytes cannot be trusted. */
async function fetchRest(run: Run, file: RemoteFile, held: PartFile): Promise<number | null> {
  const { totalBytes: expected, resumable } = run.job();
  await run.space.claim(run.id, (expected ?? 0) - held.size);

  let part = held;
  while (part.size !== expected) {
    const offset = part.size;
    const end = await transfer(run, file, part);
    part = await run.parts.of(run.id);
    if (end === 'range-refused' || (offset > 0 && part.size <= offset)) return null;
    if (part.size === expected) break;

    if (isPlaceholderImage(run.job(), (await realTypeOf(run, part)).mime)) {
      await run.parts.discard(run.id);
      throw new DownloadError('link-expired');
    }
    if (offset === 0 && end === 'unsized' && part.size < (expected ?? 0)) {
      throw new DownloadError('connection-lost');
    }
    if (!resumable) break;

    // Some servers cap a range's length, and some give a plain GET another version of a photo.
    const answer = await run.remote.replay(file, offset);
    if (offset === 0 && answer.status === 200 && (getFileSize(answer) ?? part.size) === part.size)
      break;
    if (!isPieceOf(file, answer, offset)) return null;
    // Without a validator, only the bytes can show that the file changed between two ranges.
    if (!file.validator && !(await run.remote.matchesPartFile(file, run.job(), part))) return null;
  }
  return part.size;
}
