import type { ShellPort } from '@/ports';
import { createTimeSlicer } from '@/utils/slices';

/** Calls `processChunk` on `chunkSize` items at a time, yielding to the UI between chunks. */
export async function forEachChunk<T>(
  shell: ShellPort,
  items: readonly T[],
  chunkSize: number,
  processChunk: (chunk: T[]) => Promise<unknown> | void,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(shell);
  for (let start = 0; start < items.length; start += chunkSize) {
    await processChunk(items.slice(start, start + chunkSize));
    await yieldIfDue();
  }
}
