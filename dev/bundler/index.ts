import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import getPort from 'get-port';

const DEV_ROOT = path.dirname(__dirname);
const POLL_MS = 200;

const SETTINGS = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo downloads DevTools and announces itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode would skip the check of the web packages, and warn about it.
  EXPO_NO_WEB_SETUP: '0',
  // Metro has no address for a lazy module outside this Expo root, such as a language in src/.
  EXPO_NO_METRO_LAZY: '1',
};

function expo(command: string, options: string[]) {
  return fork(path.join(__dirname, 'tethered.js'), [command, ...options], {
    cwd: DEV_ROOT,
    env: { ...process.env, ...SETTINGS },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/** Builds the dev page as a static site, with React in production mode. */
export async function exportSite(folder: string): Promise<void> {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', folder];
  const [code] = await once(expo('export', options), 'exit');
  if (code !== 0) throw new Error('The dev page could not be built.');
}

/** Starts Metro on a free loopback port, and gives its address once the app has been bundled. */
export async function startMetro(onExit: () => void): Promise<string> {
  const port = await getPort({ host: 'localhost' });
  const origin = `http://localhost:${port}`;
  // Metro's own address is kept out of the terminal: the page does not work there.
  expo('start', ['--web', '--localhost', '--port', String(port)]).on('exit', onExit);

  let page: Response | null;
  while (!(page = await fetch(origin).catch(() => null))) await delay(POLL_MS);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!script) throw new Error('Metro did not serve the dev page.');
  const bundle = await fetch(new URL(script, origin));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The app could not be bundled.\n${JSON.parse(text).message}`);
  return origin;
}
