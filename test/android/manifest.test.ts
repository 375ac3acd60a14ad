import fs from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins';
import { describe, expect, it } from 'vitest';
import { EDITIONS } from '@/constants/sources';
import { LANGUAGES } from '@/models/settings';
import { ROOT } from './expo';
import { appPackage, findLinkedLibraries, generateNativeProject } from './nativeProject';

const MANIFEST = 'src/main/AndroidManifest.xml';

const [project, libraries] = await Promise.all([generateNativeProject(), findLinkedLibraries()]);
const readText = (file: string) => fs.readFileSync(path.join(project, file), 'utf8');
const readXml = async (...file: string[]) =>
  Object.values(await configPlugins.XML.readXMLAsync({ path: path.join(...file) }))[0];
const namesOf = (elements = []) => elements.map(({ $ }) => $['android:name']);

const manifest = await readXml(project, 'app', MANIFEST);
const [application] = manifest.application;
const resource = (reference: string) =>
  readXml(project, `app/src/main/res/${reference.slice(1)}.xml`);

describe('the manifest', () => {
  it('asks only for the network, even with every linked library merged in', async () => {
    const folders = [...libraries.values()].filter((at) => fs.existsSync(path.join(at, MANIFEST)));
    const manifests = [
      manifest,
      ...(await Promise.all(folders.map((at) => readXml(at, MANIFEST)))),
    ];
    const asked = manifests.flatMap((each) => [
      ...namesOf(each['uses-permission']),
      ...namesOf(each['uses-permission-sdk-23']),
    ]);
    const blocked = namesOf(
      manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove'),
    );

    expect(asked).toContain('android.permission.READ_EXTERNAL_STORAGE');
    expect([...new Set(asked)].filter((name) => !blocked.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
    ]);
  });

  it('lets nothing into a backup or onto a new phone', async () => {
    expect(application.$['android:allowBackup']).toBe('false');
    const rules = await resource(application.$['android:dataExtractionRules']);
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way][0].exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  it('allows no cleartext and no over-the-air update', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('names both WhatsApp editions, and no other package', () => {
    expect(namesOf(manifest.queries[0].package)).toEqual(
      Object.values(EDITIONS).map(({ packageName }) => packageName),
    );
  });

  it('takes shared text, and no link or file', () => {
    const filters = application.activity[0]['intent-filter'].filter(({ data }) => data);
    expect(filters.map(({ action, data }) => [namesOf(action), data])).toEqual([
      [['android.intent.action.SEND'], [{ $: { 'android:mimeType': 'text/plain' } }]],
    ]);
  });

  it("offers the app's languages, right to left too", async () => {
    const { locale } = await resource(application.$['android:localeConfig']);
    expect(namesOf(locale)).toEqual(LANGUAGES);
    expect(application.$['android:supportsRtl']).toBe('true');
  });
});

describe('the Gradle project', () => {
  it('needs Android 11, draws edge to edge, and has room for the records', () => {
    expect(readText('gradle.properties').split('\n')).toEqual(
      expect.arrayContaining([
        'android.minSdkVersion=30',
        'edgeToEdgeEnabled=true',
        'hermesEnabled=true',
        'AsyncStorage_db_size_in_MB=256',
      ]),
    );
  });

  it("has the app's id, its version and a themed icon", () => {
    expect(readText('app/build.gradle')).toContain("applicationId 'app.amberkeep'");
    expect(readText('app/build.gradle')).toContain(`versionName "${appPackage.version}"`);
    expect(readText('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it('links every dependency that has Android code', () => {
    const native = Object.keys(appPackage.dependencies).filter((name) =>
      fs.existsSync(path.join(ROOT, 'node_modules', name, 'android/src')),
    );
    expect(native).toContain('expo-media-library');
    expect(native.filter((name) => !libraries.has(name))).toEqual([]);
  });

  it('gets a provider from react-native-share that reaches the cache', async () => {
    const folder = libraries.get('react-native-share')!;
    const [provider] = (await readXml(folder, MANIFEST)).application[0].provider;
    const paths = await readXml(folder, 'src/main/res/xml/share_download_paths.xml');
    expect(provider.$['android:authorities']).toBe('${applicationId}.rnshare.fileprovider');
    expect(paths['cache-path']).toMatchObject([{ $: { path: '/' } }]);
  });
});
