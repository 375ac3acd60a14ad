import { beforeAll, describe, expect, test } from 'vitest';
import { KIB, MIB } from '@/constants/limits';
import { createLibraryService } from '@/services/library';
import { intercept } from '../../support/faults';
import { createSeededPhone, longestName } from '../../support/seededLibrary';
import { saved } from './harness';

const bytesOf = (texts: Iterable<string>) => [...texts].map((text) => Buffer.byteLength(text));
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

describe('at 100,000 records with the longest names', () => {
  let phone;
  beforeAll(async () => {
    phone = await createSeededPhone({ count: 100_000, names: 'longest' });
  });

  function launch() {
    const calls: [string, any[]][] = [];
    const ports = intercept(phone.ports, (call, proceed, args) => {
      calls.push([call, args]);
      return proceed();
    });
    return { library: createLibraryService({ ports }), calls };
  }

  test('the newest badges cost two small reads', async () => {
    const { library, calls } = launch();
    await library.loadRecent();
    expect(calls.map(([call]) => call)).toEqual(['keyValue.keys', 'keyValue.get', 'keyValue.get']);
    const newest = phone.records.slice(-65);
    expect(newest.filter((media) => !library.isSaved(media.originHash))).toEqual([]);
  });

  test('a save writes at most 64 KB, however full its page, and no value passes 256 KB', async () => {
    const { library, calls } = launch();
    await library.reconcile();
    const written: number[] = [];
    for (let count = 0; count < 130; count += 1) {
      calls.length = 0;
      await saved(library, phone.addStatus(longestName(`${count}`, '.jpg'), 1000));
      const writes = calls.filter(([call]) => call === 'keyValue.setMany');
      written.push(sum(bytesOf(writes.flatMap(([, [entries]]) => entries.flat()))));
    }

    const values = bytesOf(phone.values.values());
    expect(library.totals().all.count).toBe(100_130);
    expect(Math.min(...written)).toBeGreaterThan(0);
    expect(Math.max(...written)).toBeLessThanOrEqual(64 * KIB);
    expect(Math.max(...values)).toBeLessThanOrEqual(256 * KIB);
    expect(sum(values)).toBeLessThan(64 * MIB);
  });
});
