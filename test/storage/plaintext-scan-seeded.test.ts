import fc from 'fast-check';

import type { Journal } from '@/core/journal';

import { createUnlockedJournal, saveTestEntry, TEST_SECRET } from '../support/builders';
import { FAST_KDF_OPTIONS } from '../support/fast-kdf';
import {
  ALL_MARKED_FIELDS,
  createMarkedBody,
  createMarkedValues,
  scanForMarkers,
} from '../support/plaintext-scan';
import { createTestDevice, type TestDevice } from '../support/test-device';
import { launchJournal, type TestJournal } from '../support/test-journal';

const RUN_COUNT = 40;
const ENTRY_COUNT = 400;
const EDIT_COUNT = 600;
const PROTECTED_COUNT = 40;
const DEVICE_OPTIONS = { ...FAST_KDF_OPTIONS, cachesStatements: true };

// Bodies that grow and shrink make SQLite move rows between pages, which leaves stale copies.
const markerCountArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: 1, max: 20 }), weight: 19 },
  { arbitrary: fc.integer({ min: 100, max: 200 }), weight: 1 },
);
const entryIndexArbitrary = fc.nat(ENTRY_COUNT - 1);

const runArbitrary = fc.record({
  edits: fc.array(
    fc.record({ entryIndex: entryIndexArbitrary, markerCount: markerCountArbitrary }),
    { minLength: EDIT_COUNT, maxLength: EDIT_COUNT },
  ),
  protectedIndexes: fc.uniqueArray(entryIndexArbitrary, {
    minLength: PROTECTED_COUNT,
    maxLength: PROTECTED_COUNT,
  }),
});

// Every run starts from a copy of this device, which holds the 400 unprotected entries.
let sourceDevice: TestDevice;
const entryIds: string[] = [];

beforeAll(async () => {
  const { journal, device } = await createUnlockedJournal(DEVICE_OPTIONS);
  const markerCounts = fc.sample(fc.noBias(markerCountArbitrary), {
    seed: 0,
    numRuns: ENTRY_COUNT,
  });
  for (const [entryIndex, markerCount] of markerCounts.entries()) {
    const body = createMarkedBody(entryIndex, markerCount);
    entryIds.push(await saveTestEntry(journal, { ...createMarkedValues(entryIndex), body }));
  }
  sourceDevice = device;
});

async function openCopyOfJournal(): Promise<TestJournal> {
  const device = createTestDevice({
    ...DEVICE_OPTIONS,
    databaseBytes: sourceDevice.getDatabaseBytes(),
  });
  sourceDevice.files.forEach((bytes, fileName) => device.files.set(fileName, bytes));
  const journal = await launchJournal(device);
  // Only the database file is scanned, and these settings do not change its bytes.
  await device.executeSql('PRAGMA journal_mode = MEMORY');
  await device.executeSql('PRAGMA locking_mode = EXCLUSIVE');
  await journal.lock.unlock(TEST_SECRET.value);
  return { journal, device };
}

async function editBody(journal: Journal, entryIndex: number, markerCount: number): Promise<void> {
  const session = await journal.editor.openExistingEntry(entryIds[entryIndex]);
  session.updateContent({ body: createMarkedBody(entryIndex, markerCount) });
  await session.saveEntry();
}

const seeds = Array.from({ length: RUN_COUNT }, (_, runIndex) => runIndex + 1);

test.each(seeds)('seed %i: only the unprotected entries are readable in storage', async (seed) => {
  const [{ edits, protectedIndexes }] = fc.sample(fc.noBias(runArbitrary), { seed, numRuns: 1 });
  const { journal, device } = await openCopyOfJournal();

  for (const edit of edits) await editBody(journal, edit.entryIndex, edit.markerCount);
  for (const entryIndex of protectedIndexes) {
    await journal.entries.protectEntry(entryIds[entryIndex]);
  }
  device.terminateApp();

  const fieldsByEntryIndex = scanForMarkers(device);
  const fullyReadableCount = [...fieldsByEntryIndex.values()].filter(
    (fields) => fields.size === ALL_MARKED_FIELDS.length,
  ).length;
  expect(protectedIndexes.filter((entryIndex) => fieldsByEntryIndex.has(entryIndex))).toEqual([]);
  expect(fullyReadableCount).toBe(ENTRY_COUNT - PROTECTED_COUNT);
});
