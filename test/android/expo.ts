import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const BUILD = path.join(ROOT, '.build');

const { resolve } = createRequire(import.meta.url);

/** Runs one of Expo's commands offline, and gives what it printed. None needs an Android SDK. */
export async function runExpo(tool: 'cli' | 'autolinking', args: string[], cwd = ROOT) {
  const env = {
    ...process.env,
    NODE_ENV: 'production' as const,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const command = [resolve(`expo/bin/${tool}`), ...args];
  return (await promisify(execFile)(process.execPath, command, { cwd, env })).stdout;
}
