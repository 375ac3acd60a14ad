import { PortError, type PortErrorCode } from '@/ports';

const HTTP_REFUSAL = /Unable to download a file: HTTP (\d{3})/;

// The libraries pass Java's errors on as text. Whole phrases keep a host or a name from matching.
const PHRASES: [RegExp, PortErrorCode][] = [
  [/No space left on device|database or disk is full/, 'no-space'],
  [/No such file or directory|java\.nio\.file\.NoSuchFileException/, 'not-found'],
  [/Unable to resolve host/, 'host-not-found'],
  [/java\.security\.cert\.|Chain validation failed|Unacceptable certificate/, 'certificate'],
  [/Hostname \S+ not verified/, 'certificate'],
];

export function toPortError(error: unknown, otherwise: PortErrorCode = 'unknown'): PortError {
  if (error instanceof PortError) return error;
  // AsyncStorage rejects with an array of errors, which this joins.
  const text = String(error);
  const status = HTTP_REFUSAL.exec(text)?.[1];
  if (status) return new PortError('http-status', Number(status));
  return new PortError(PHRASES.find(([phrase]) => phrase.test(text))?.[1] ?? otherwise);
}

/** Makes a call reject with a `PortError`, whatever it throws. */
export function guarded<Args extends unknown[], Result>(
  call: (...args: Args) => Result | Promise<Result>,
  otherwise?: PortErrorCode,
): (...args: Args) => Promise<Result> {
  return async (...args) => {
    try {
      return await call(...args);
    } catch (error) {
      throw toPortError(error, otherwise);
    }
  };
}

export async function succeeds(attempt: () => unknown): Promise<boolean> {
  try {
    await attempt();
    return true;
  } catch {
    return false;
  }
}
