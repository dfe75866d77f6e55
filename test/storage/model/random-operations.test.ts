import fc from 'fast-check';

import { createUnlockedJournal, TEST_SECRET } from '../../support/builders';
import { FAST_KDF_OPTIONS } from '../../support/fast-kdf';
import { describeEntry, findFileMismatches } from '../../support/journal-snapshot';
import { scanForMarkers } from '../../support/plaintext-scan';
import { launchJournal } from '../../support/test-journal';
import { USER_OPERATIONS } from './user-operations';

const ATTEMPT_COUNT = 700;

const attemptArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(USER_OPERATIONS)),
  choice: fc.nat(1_000_000),
  fault: fc.oneof(
    { weight: 3, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom('error', 'kill', 'storageFull', 'restart') },
  ),
  faultStepIndex: fc.nat(20),
});

async function readStoredEntries(app) {
  const entries = {};
  app.rows = [];
  for (const { id } of await app.device.executeSql('SELECT id FROM Entry ORDER BY rowid')) {
    const entry = await app.journal.entries.loadEntry(id);
    const { title, status, body, categoryId, photoContents, isProtected } = await describeEntry(
      app.journal,
      entry,
    );
    const entryIndex = Number(/\d+/.exec(title)[0]);
    entries[entryIndex] = {
      ...entries[entryIndex],
      [status]: { body, categoryId, photoContents, isProtected },
    };
    app.rows.push({ id, status, entryIndex, protectOnSave: entry.protectOnSave });
  }
  app.categoryId = (await app.journal.categories.listCategories())[0]?.id ?? null;
  return entries;
}

/** Runs one step under its fault, and returns the model that must hold afterwards. */
async function runStep(app, model, step, { fault, faultStepIndex }) {
  const { faults } = app.device;
  faults.isStorageFull = fault === 'storageFull';
  if (fault === 'error' || fault === 'kill') faults.scheduleFault(faultStepIndex, fault);
  const [result] = await Promise.allSettled([step.run()]);
  faults.clearFaults();
  if (result.status === 'fulfilled') return step.expectedModel;
  if (fault === 'none' || fault === 'restart') throw result.reason;
  // A failed operation changes nothing, except that Discard always closes the editor.
  return app.session?.getState().isClosed ? { ...model, editor: null } : model;
}

async function restartApp(app, model) {
  app.journal = await launchJournal(app.device);
  app.session = null;
  expect(await app.journal.lock.unlock(model.secretValue)).toBe('unlocked');
  return { ...model, editor: null };
}

async function expectNoOrphanedData(app, model) {
  expect(await findFileMismatches(app.device)).toEqual({ orphanedNames: [], missingNames: [] });
  const leakedEntryIndexes = [...scanForMarkers(app.device).keys()].filter((entryIndex) => {
    const versions = Object.values(model.entries[entryIndex] ?? {}).filter(Boolean);
    return versions.length > 0 && versions.every((version) => version.isProtected);
  });
  expect(leakedEntryIndexes).toEqual([]);
}

// Autosave is an explicit operation here, so its timer must not fire on its own.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'loses no acknowledged content and leaves no stray data under random operations and faults (seed %i)',
  async (seed) => {
    const app = {
      ...(await createUnlockedJournal(FAST_KDF_OPTIONS)),
      rows: [],
      categoryId: null,
      entryCount: 0,
    };
    let model = { entries: {}, editor: null, secretValue: TEST_SECRET.value };
    // After an I/O error, deleting files or vacuuming may have to wait for the next startup.
    let isCleanupPending = false;
    let stepCount = 0;

    for (const attempt of fc.sample(attemptArbitrary, {
      seed,
      numRuns: ATTEMPT_COUNT,
      unbiased: true,
    })) {
      const step = USER_OPERATIONS[attempt.operationName](app, model, attempt.choice);
      if (!step) continue;
      stepCount += 1;
      model = await runStep(app, model, step, attempt);
      isCleanupPending ||= attempt.fault === 'error';
      if (attempt.fault === 'kill' || attempt.fault === 'restart') {
        model = await restartApp(app, model);
        isCleanupPending = false;
      }

      expect(await readStoredEntries(app)).toEqual(model.entries);
      if (model.editor) expect(app.session.getState().content.body).toBe(model.editor.version.body);
      if (!isCleanupPending) await expectNoOrphanedData(app, model);
    }

    expect(stepCount).toBeGreaterThan(ATTEMPT_COUNT / 3);
  },
);
