import { isPlaceholderImage } from '@/models/downloadJob';
import type { RemoteFile } from '@/models/link';
import { getFileSize } from '@/models/linkAnswer';
import { DownloadError } from '../failure';
import type { PartFile } from '../partFiles';
import { isRangeOfFile } from '../remote';
import { realTypeOf } from './saveFile';
import { transferFile } from './transfer';
import type { Run } from './types';

// A resume, a restart from offset 0, and one more in case the file changed during the restart.
const MAX_ATTEMPTS = 3;

/** Downloads the complete file into the job's directory, and returns its size. */
export async function fetchFile(run: Run): Promise<number> {
  const { id, parts, remote } = run;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const file = await remote.locate(run.job().url);
    if (isPlaceholderImage(run.job(), file.mime)) throw new DownloadError('link-expired');
    if (!(await remote.matchesPartFile(file, run.job(), await parts.of(id)))) {
      await parts.discard(id);
      run.report({ type: 'described', file });
    }
    const size = await fetchRemainingBytes(run, file, await parts.of(id));
    if (size !== null) return size;
    await parts.discard(id);
  }
  throw new DownloadError('keeps-changing');
}

/** Returns null if the server's responses are inconsistent, so the bytes cannot be trusted. */
async function fetchRemainingBytes(
  run: Run,
  file: RemoteFile,
  initialPart: PartFile,
): Promise<number | null> {
  const { totalBytes: expectedBytes, resumable } = run.job();
  await run.space.claim(run.id, (expectedBytes ?? 0) - initialPart.size);

  let part = initialPart;
  while (part.size !== expectedBytes) {
    const offset = part.size;
    const transferEnd = await transferFile(run, file, part);
    part = await run.parts.of(run.id);
    if (transferEnd === 'range-refused' || (offset > 0 && part.size <= offset)) return null;
    if (part.size === expectedBytes) break;

    if (isPlaceholderImage(run.job(), (await realTypeOf(run, part)).mime)) {
      await run.parts.discard(run.id);
      throw new DownloadError('link-expired');
    }
    if (offset === 0 && transferEnd === 'unsized' && part.size < (expectedBytes ?? 0)) {
      throw new DownloadError('connection-lost');
    }
    if (!resumable) break;

    // Some servers cap a range's length, and some give a plain GET another version of a photo.
    const response = await run.remote.fetchHeaders(file, offset);
    const isComplete = (getFileSize(response) ?? part.size) === part.size;
    if (offset === 0 && response.status === 200 && isComplete) break;
    if (!isRangeOfFile(file, response, offset)) return null;
    // Without a validator, only the bytes can show that the file changed between two ranges.
    if (!file.validator && !(await run.remote.matchesPartFile(file, run.job(), part))) return null;
  }
  return part.size;
}
