import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { expect, test } from './support';
import { watchFaults } from './support/faults';

const COLD_BUNDLE_TIMEOUT_MS = 480_000;
const APP_URL_PATTERN = /http:\/\/localhost:\d+(?=\s)/;

function spawnDevCommand(environment: Record<string, string>) {
  const child = spawn('npm', ['run', 'dev'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  // Every descendant process inherits stderr, so `close` fires only after Metro exits too.
  const closeEvent = once(child, 'close');
  return { child, closeEvent, getOutput: () => output };
}

test('npm run dev serves an app that saves a status from PHONE_DIR', async ({ page, phone }) => {
  test.setTimeout(COLD_BUNDLE_TIMEOUT_MS);
  const status = phone.addStatus();
  const pageErrors = watchFaults(page);
  const command = spawnDevCommand({ PORT: '0', PHONE_DIR: phone.dir });
  try {
    await expect
      .poll(command.getOutput, { timeout: COLD_BUNDLE_TIMEOUT_MS })
      .toMatch(APP_URL_PATTERN);
    const [appUrl] = APP_URL_PATTERN.exec(command.getOutput());

    await page.goto(appUrl);
    for (const name of ['Choose folder', 'Use this folder', 'Continue', 'Save all new']) {
      await page.getByRole('button', { name }).click();
    }

    await expect.poll(phone.galleryNames).toEqual([status.name]);
    expect(phone.gallery()[0].bytes.equals(status.bytes)).toBe(true);
    expect(pageErrors.unexpected()).toEqual([]);
  } finally {
    command.child.kill();
    await command.closeEvent;
  }
});

test('npm run dev exits with an error when PORT is in use', async ({ phone }) => {
  const blockingServer = createServer().listen(0, '127.0.0.1');
  await once(blockingServer, 'listening');
  const { port } = blockingServer.address();

  const command = spawnDevCommand({ PORT: String(port), PHONE_DIR: phone.dir });
  const [exitCode] = await command.closeEvent;
  blockingServer.close();

  expect(exitCode).toBe(1);
  expect(command.getOutput()).toContain(`Port ${port} is in use`);
});
