import type { ShellPort } from '@/ports';
import { createBreather } from '@/utils/slices';

/** Works through a long list, letting the screen draw between one chunk and the next. */
export async function inChunks<T>(
  shell: ShellPort,
  items: readonly T[],
  size: number,
  work: (chunk: T[]) => Promise<unknown> | void,
): Promise<void> {
  const breathe = createBreather(shell);
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
    await breathe();
  }
}
