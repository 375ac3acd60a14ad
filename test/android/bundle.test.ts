import { expect, it } from 'vitest';
import { buildAndroidBundle } from './bundle';
import {
  BROWSER_ONLY_APIS,
  UNREACHABLE_USAGES,
  UNSUPPORTED_APIS,
  findUsages,
} from './unsupportedApis';

const HERMES_MAGIC = 'c61fbc03c103191f';

const { bytecode, sources, assetTypes } = await buildAndroidBundle();
// The bundler's own generated modules have names that begin with a null.
const ownFiles = [...sources.keys()].filter((file) => !/^\0|node_modules\//.test(file));

it('compiles to Hermes bytecode', () => {
  expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
});

it('holds the app on the Android adapters', () => {
  expect(ownFiles).toEqual(
    expect.arrayContaining(['index.ts', 'src/App.tsx', 'src/device/index.ts']),
  );
});

it('holds nothing from dev/, test/ or anywhere else outside src/', () => {
  expect(ownFiles.filter((file) => !/^(src\/|index\.ts$|app\.json$)/.test(file))).toEqual([]);
});

it('holds no web renderer and no sample media', () => {
  const web = /node_modules\/(react-dom|react-native-web)\//;
  expect([...sources.keys()].filter((file) => web.test(file))).toEqual([]);
  expect(new Set(assetTypes)).toEqual(new Set(['ttf', 'png']));
});

it.each(Object.entries(UNSUPPORTED_APIS))('uses no unsupported %s', (kind, pattern) => {
  // A library's file is reported by its package name, and one of the app's by its path.
  const usageLocations = findUsages(sources, pattern).map(
    (file) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? file,
  );
  const expected = UNREACHABLE_USAGES.filter(([usageKind]) => usageKind === kind).map(
    ([, packageName]) => packageName,
  );
  expect(new Set(usageLocations)).toEqual(new Set(expected));
});

it("uses no browser-only API in the app's own files", () => {
  const files = findUsages(sources, BROWSER_ONLY_APIS);
  expect(files.filter((file) => ownFiles.includes(file))).toEqual([]);
});
