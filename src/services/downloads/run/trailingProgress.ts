import type { Ports, TransferRequest, Unsubscribe } from '@/ports';

const QUIET_MS = 250;

/**
 * Runs a transfer. The port drops reports that follow another closely, so a burst before a stall
 * would never show: when reports stop, the file's own size is reported.
 */
export async function runWithTrailingProgress(
  { transfer, files, clock }: Pick<Ports, 'transfer' | 'files' | 'clock'>,
  request: TransferRequest,
) {
  let reported = 0;
  let ended = false;
  let cancelTimer: Unsubscribe | undefined;

  function onProgress(doneBytes: number, totalBytes: number | null): void {
    if (ended || doneBytes <= reported) return;
    reported = doneBytes;
    cancelTimer?.();
    cancelTimer = clock.after(QUIET_MS, async () => {
      onProgress((await files.size(request.to).catch(() => null)) ?? 0, totalBytes);
    });
    request.onProgress(doneBytes, totalBytes);
  }

  try {
    return await transfer.run({ ...request, onProgress });
  } finally {
    ended = true;
    cancelTimer?.();
  }
}
