import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/constants/limits';
import { originNameOf } from '@/models/savedMedia';
import type { ServiceContainer } from '@/services';
import { createFault, FAULTS, type Interceptor } from '../../support/faults';
import { BUSINESS_FOLDER, STANDARD_FOLDER } from '../../support/phone';
import { getScannedItems, installAndroidApp, scanAndAutosave } from './androidApp';
import { shown } from './harness';

const COMPLETE_LENGTH = 3;
/** A status's content is its letter repeated, and WhatsApp writes one letter at a time. */
const STATUSES = [
  { letter: 'a', name: `${'a'.repeat(32)}.jpg` },
  { letter: 'b', name: `${'b'.repeat(32)}.mp4` },
];

const eventArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['download', 'download', 'download', 'autosave', 'autosave', 'backgroundRun'] as const),
    ...(['save', 'rename', 'delete', 'renameInGallery', 'trashInGallery'] as const),
    ...(['restart', 'changeClock', 'toggleFullDisk'] as const),
  ),
  status: fc.constantFrom(...STATUSES),
  directory: fc.constantFrom(STANDARD_FOLDER, BUSINESS_FOLDER),
  ageMs: fc.constantFrom(MINUTE_MS, MINUTE_MS, 0),
  clockChangeMs: fc.constantFrom(10 * MINUTE_MS, -DAY_MS, 100 * DAY_MS),
  faultKind: fc.constantFrom(...FAULTS),
  faultCallIndex: fc.oneof(fc.constant(Infinity), fc.nat(30)),
});

async function createSimulation(rowOnMove) {
  const { phone, clock, startProcess, writeStatus, readGallery } = await installAndroidApp(
    { autosave: true, backgroundAutosave: true },
    { rowOnMove },
  );
  const lengthsByPath = new Map<string, number>();
  const deletedLetters = new Set<string>();
  let isDiskFull = false;
  let renameCount = 0;
  let app: ServiceContainer;
  let faultSlot: { interceptor?: Interceptor };

  /** Each process has its own slot, so that a killed process stays blocked. */
  async function restartApp() {
    const slot: typeof faultSlot = {};
    faultSlot = slot;
    app = await startProcess(
      (call, proceed, args) => slot.interceptor?.(call, proceed, args) ?? proceed(),
    );
    await app.library.reconcile();
  }

  const findRecord = ({ name }) => shown(app.library).find((media) => originNameOf(media) === name);
  const readCopies = ({ letter }) => readGallery().filter((text) => text.startsWith(letter));

  const handlers = {
    restart: restartApp,
    autosave: () => scanAndAutosave(app),
    backgroundRun: () => Promise.allSettled([app.background.run()]),
    changeClock: ({ clockChangeMs }) => clock.jump(clockChangeMs),
    toggleFullDisk() {
      isDiskFull = !isDiskFull;
      phone.controls.setFreeBytes(isDiskFull ? 0 : null);
    },
    download({ status, directory, ageMs }) {
      const statusPath = `${directory}/${status.name}`;
      const length = Math.min((lengthsByPath.get(statusPath) ?? 0) + 1, COMPLETE_LENGTH);
      lengthsByPath.set(statusPath, length);
      writeStatus(status.name, status.letter.repeat(length), { directory, ageMs });
    },
    async save({ status }) {
      await app.statuses.scan();
      await app.statuses.save(getScannedItems(app).filter(({ name }) => name === status.name));
    },
    async rename({ status }) {
      const media = findRecord(status);
      if (media) await app.library.rename(media.id, `renamed ${++renameCount}`);
    },
    async delete({ status }) {
      const media = findRecord(status);
      if (media) await app.library.remove([media.id]);
    },
    async renameInGallery({ status }) {
      const media = findRecord(status);
      if (!media) return;
      const oldPath = phone.galleryApp.paths().find((file) => file.endsWith(media.displayName))!;
      const { dir, ext } = path.posix.parse(oldPath);
      phone.galleryApp.move(media.fileUri, `${dir}/renamed ${++renameCount}${ext}`);
      await app.library.reconcile();
    },
    async trashInGallery({ status }) {
      const media = findRecord(status);
      if (media) phone.galleryApp.trash(media.fileUri);
      await app.library.reconcile();
    },
  };

  async function runEvent(event) {
    const fault = createFault(event.faultKind, event.faultCallIndex);
    faultSlot.interceptor = fault.interceptor;
    fault.arm();
    const outcome = await Promise.race([handlers[event.type](event), fault.death]);
    if (outcome === 'killed') return restartApp();
    faultSlot.interceptor = undefined;
    if (fault.struck()) await app.library.reconcile();
  }

  async function runAndCheckEvent(event) {
    const copiesBefore = STATUSES.map(readCopies);
    await runEvent(event);

    for (const [index, status] of STATUSES.entries()) {
      const [textBefore = ''] = copiesBefore[index];
      const [textAfter = '', ...duplicates] = readCopies(status);
      const eventType = event.status === status ? event.type : undefined;
      const isDeletion = eventType === 'delete' || eventType === 'trashInGallery';
      if (isDeletion && textBefore && !textAfter) deletedLetters.add(status.letter);
      if (eventType === 'save' && textAfter) deletedLetters.delete(status.letter);

      expect(duplicates).toEqual([]);
      if (deletedLetters.has(status.letter)) expect(textAfter).toBe('');
      else expect(textAfter).toContain(textBefore);
    }
    const recordNames = shown(app.library).map((media) => media.displayName);
    const fileNames = phone.galleryApp.paths().map((file) => path.basename(file));
    expect(recordNames.sort()).toEqual(fileNames.sort());
  }

  async function completeDownloadsAndCheck() {
    phone.controls.setFreeBytes(null);
    for (const { name, letter } of STATUSES) writeStatus(name, letter.repeat(COMPLETE_LENGTH));
    await restartApp();
    await scanAndAutosave(app);
    const expectedTexts = STATUSES.filter(({ letter }) => !deletedLetters.has(letter)).map(
      ({ letter }) => letter.repeat(COMPLETE_LENGTH),
    );
    expect(readGallery()).toEqual(expectedTexts);
  }

  await restartApp();
  return { runAndCheckEvent, completeDownloadsAndCheck };
}

test.each(['follows', 'gets-new-id', 'stays-behind'] as const)(
  'random events and faults never lose, duplicate or undelete a status (rowOnMove: %s)',
  async (rowOnMove) => {
    const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(eventsArbitrary, async (events) => {
      const simulation = await createSimulation(rowOnMove);
      for (const event of events) await simulation.runAndCheckEvent(event);
      await simulation.completeDownloadsAndCheck();
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  },
);
