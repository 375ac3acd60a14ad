import fs from 'node:fs';
import path from 'node:path';
import { BUILD, ROOT, runExpo } from './expo';

export const appPackage = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));

/** Generates the Gradle project in a copy, so that a developer's own `android/` is left alone. */
export async function generateNativeProject(): Promise<string> {
  const copy = path.join(BUILD, 'prebuild');
  fs.rmSync(copy, { recursive: true, force: true });
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  }
  await runExpo('cli', ['prebuild', '-p', 'android', '--no-install'], copy);
  return path.join(copy, 'android');
}

/** The Android source folder of each library that Gradle will link, by its package's name. */
export async function findLinkedLibraries(): Promise<Map<string, string>> {
  const ask = async (command: string) =>
    JSON.parse(await runExpo('autolinking', [command, '-p', 'android', '--json']));
  const folders = new Map<string, string>();
  for (const { packageName, projects } of (await ask('resolve')).modules) {
    folders.set(packageName, projects[0].sourceDir);
  }
  const { dependencies } = await ask('react-native-config');
  for (const name of Object.keys(dependencies)) {
    folders.set(name, dependencies[name].platforms.android.sourceDir);
  }
  return folders;
}
