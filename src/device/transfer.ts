import { DownloadTask, type DownloadTaskOptions } from 'expo-file-system';
import type { TransferPort, TransferRequest } from '@/ports';
import { guarded } from './errors';
import { fileAt } from './privatePaths';
import { buildRequestHeaders } from './requestHeaders';

const REPEAT_PAUSE_MS = 100;

function createTask({ url, to, offset }: TransferRequest, options: DownloadTaskOptions) {
  const file = fileAt(to);
  if (offset === 0) return new DownloadTask(url, file, options);
  // Documented as opaque, `resumeData` is the offset on Android. The package is pinned for this.
  const paused = { url, fileUri: file.uri, isDirectory: false, resumeData: String(offset) };
  return DownloadTask.fromSavable(paused, options);
}

/**
 * Stops only by pausing: `cancel`, and so the task's own `signal`, can leave it pending for ever.
 * A pause that comes before the native start is lost, so it is repeated: on progress, which also
 * arrives in the background, and on a timer, for a server that sends nothing.
 */
async function runTransfer(request: TransferRequest): Promise<'ended' | 'stopped'> {
  const { signal } = request;
  if (signal.aborted) return 'stopped';

  const task = createTask(request, {
    headers: buildRequestHeaders(request.headers),
    onProgress({ bytesWritten, totalBytes }) {
      if (signal.aborted) pauseTask();
      request.onProgress(bytesWritten, totalBytes < 0 ? null : totalBytes);
    },
  });
  let pauseTimer: ReturnType<typeof setInterval> | undefined;
  function pauseTask() {
    if (task.state !== 'active') return;
    task.pause();
    pauseTimer ??= setInterval(pauseTask, REPEAT_PAUSE_MS);
  }

  signal.addEventListener('abort', pauseTask);
  try {
    const file = await (task.state === 'paused' ? task.resumeAsync() : task.downloadAsync());
    return file ? 'ended' : 'stopped';
  } catch (error) {
    if (signal.aborted) return 'stopped';
    throw error;
  } finally {
    signal.removeEventListener('abort', pauseTask);
    clearInterval(pauseTimer);
    task.release();
  }
}

export const transfer: TransferPort = { run: guarded(runTransfer, 'connection') };
