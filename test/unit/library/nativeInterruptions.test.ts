import { afterEach, describe, expect, test, vi } from 'vitest';
import { getScannedItems, installAndroidApp, scanAndAutosave } from './androidApp';
import { shown } from './harness';

// One port call makes several native calls. These tests interrupt an operation between them.

const realSetImmediate = setImmediate;
afterEach(() => void vi.unstubAllGlobals());

/** The fakes start each asynchronous native call with `setImmediate`. */
function interceptNativeCalls(handleCall: (callIndex: number, proceed: () => void) => void) {
  let callCount = 0;
  vi.stubGlobal('setImmediate', (proceed) => realSetImmediate(handleCall, callCount++, proceed));
  return () => callCount;
}

const DEVICE_BEHAVIOURS = [{}, { rowOnMove: 'gets-new-id' }, { ownFilesWritable: false }];
const FAULT_KINDS = ['a kill', 'a failed query'];
const OPERATIONS = {
  'saving the first video': {
    savedText: null,
    runOperation: (app) => app.statuses.save(getScannedItems(app)),
  },
  'replacing a truncated copy': {
    savedText: 'comp',
    runOperation: (app) => app.statuses.runAutosave(),
  },
  renaming: {
    savedText: 'complete',
    runOperation: (app) => app.library.rename(shown(app.library)[0].id, 'trip'),
  },
};

async function runInterruptedOperation(
  operation,
  deviceBehaviour,
  faultKind,
  faultCallIndex: number,
) {
  const { app, phone, startProcess, writeStatus, readGallery } = await installAndroidApp(
    { autosave: true },
    deviceBehaviour,
  );
  if (operation.savedText) writeStatus('a.mp4', operation.savedText);
  await scanAndAutosave(app);
  writeStatus('a.mp4', 'complete');
  await app.statuses.scan();

  let getCallCount;
  const killed = new Promise<void>((resolveKilled) => {
    getCallCount = interceptNativeCalls((callIndex, proceed) => {
      if (faultKind === 'a kill' && callIndex >= faultCallIndex) return resolveKilled();
      phone.habits.mediaStoreAnswers = callIndex !== faultCallIndex;
      proceed();
    });
  });
  await Promise.race([operation.runOperation(app), killed]);
  vi.unstubAllGlobals();
  phone.habits.mediaStoreAnswers = true;

  const restartedApp = await startProcess();
  await restartedApp.library.reconcile();
  await scanAndAutosave(restartedApp);
  return {
    wasInterrupted: getCallCount() > faultCallIndex,
    texts: readGallery(),
    sources: shown(restartedApp.library).map((media) => media.source),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  describe.each(DEVICE_BEHAVIOURS)('with device behaviour %j', (deviceBehaviour) => {
    test.each(FAULT_KINDS)('leaves one complete file after %s at any call', async (faultKind) => {
      let callIndex = 0;
      let result;
      do {
        result = await runInterruptedOperation(operation, deviceBehaviour, faultKind, callIndex);
        expect(result, `callIndex=${callIndex}`).toMatchObject({
          texts: ['complete'],
          sources: ['messaging'],
        });
        callIndex += 1;
      } while (result.wasInterrupted);
      expect(callIndex).toBeGreaterThan(3);
    });
  });
});
