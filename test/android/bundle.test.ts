import { expect, it } from 'vitest';
import { buildAndroidBundle } from './bundle';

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
