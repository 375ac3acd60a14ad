import fs from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { startMetro } from './bundler';
import { createNodePhone } from './phone';
import { serveSampleLinks, startSampleServer } from './sampleServer';
import { SAMPLES_FOLDER, seedPhone } from './seed';
import { startDevServer } from './server';

const DEFAULT_PORT = 8081;
const PARENT_POLL_MS = 250;
const DEFAULT_DIR = path.join(__dirname, '../.phone');

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** A signal sent to npm alone stops at the shell in between, which dies without passing it on. */
function exitWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.exit(), PARENT_POLL_MS).unref();
}

async function main() {
  exitWithParent();
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65535) fail('PORT must be from 0 to 65535.');
  if (port !== 0 && (await getPort({ port, host: '127.0.0.1' })) !== port) {
    fail(`Port ${port} is in use. Set PORT to another.`);
  }
  const dir = path.resolve(process.env.PHONE_DIR || DEFAULT_DIR);
  if (!process.env.PHONE_DIR && !fs.existsSync(dir)) seedPhone(dir);

  console.log('Bundling the app. The first run can take a minute.');
  const metro = await startMetro(() => fail('Metro has stopped.'));
  const samples = await startSampleServer();
  const server = await startDevServer({
    port,
    phone: createNodePhone({ dir, extraCa: [samples.ca] }),
    site: createProxyMiddleware({ target: metro }),
    sampleLinks: await serveSampleLinks(samples, SAMPLES_FOLDER),
  });
  console.log(`The phone's storage is ${dir}\nAmberkeep is running at ${server.url}`);
}

main().catch((error: Error) => fail(error.message));
