import { BackupCancelledError, RestoreSpaceError } from '@/core/backup/backup-errors';

import {
  createPhone,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import { fillEditor, saveTestDraft, saveTestEntry, TEST_SECRET } from '../support/builders';
import { FAST_KDF_OPTIONS } from '../support/fast-kdf';
import { describeAllEntries, findFileMismatches } from '../support/journal-snapshot';
import { createMarkedValues, findPlaintextFields } from '../support/plaintext-scan';
import { createTestDevice } from '../support/test-device';
import { launchJournal } from '../support/test-journal';

const password = TEST_SECRET.value;

/** A restore that adds a category, an entry and a draft, updates one entry and protects another. */
async function createScenario() {
  const { journal, device } = await createPhone(TEST_SECRET);
  const protectedId = await saveTestEntry(journal, createMarkedValues(0));
  const updatedId = await saveTestEntry(journal, createMarkedValues(1));
  const phone = { databaseBytes: device.getDatabaseBytes(), files: new Map(device.files) };

  await journal.entries.protectEntry(protectedId);
  const session = await journal.editor.openExistingEntry(updatedId);
  await fillEditor(journal, session, { photoContents: ['second photo'] });
  await session.saveEntry();
  const { id: categoryId } = await journal.categories.createCategory({
    name: 'Travel',
    color: '#5B7669',
  });
  const addedId = await saveTestEntry(journal, {
    ...createMarkedValues(2),
    categoryId,
    isProtected: true,
  });
  await saveTestDraft(journal, { mood: 1 }, addedId);
  const { bytes } = await saveTestBackup(journal);
  return { phone, bytes, restoredEntries: await describeAllEntries(journal, device) };
}

let scenario: Awaited<ReturnType<typeof createScenario>>;

beforeAll(async () => {
  scenario = await createScenario();
});

async function launchUnlocked(device) {
  const journal = await launchJournal(device);
  await journal.lock.unlock(password);
  return journal;
}

async function launchPhone() {
  const device = createTestDevice({
    ...FAST_KDF_OPTIONS,
    databaseBytes: scenario.phone.databaseBytes,
  });
  scenario.phone.files.forEach((bytes, fileName) => device.files.set(fileName, bytes));
  const journal = await launchUnlocked(device);
  return { journal, device, initialState: await readStoredState(device) };
}

test.each(['error', 'kill'] as const)(
  'after a fault of kind "%s" at any write step, the journal is as it was or fully restored',
  async (faultKind) => {
    let failedRestoreCount = 0;
    for (let stepIndex = 0; ; stepIndex += 1) {
      const { journal, device, initialState } = await launchPhone();
      device.faults.scheduleFault(stepIndex, faultKind);

      const [{ status }] = await Promise.allSettled([
        restoreTestBackup(journal, scenario.bytes, { password }),
      ]);

      if (!device.faults.hasFaultOccurred) break;
      // Only a killed process may leave files or plaintext for the next startup to remove.
      const needsRestart = faultKind === 'kill' || status === 'fulfilled';
      const currentJournal = needsRestart ? await launchUnlocked(device) : journal;
      if (status === 'rejected') {
        failedRestoreCount += 1;
        expect(await readStoredState(device)).toEqual(initialState);
      } else {
        expect(await describeAllEntries(currentJournal, device)).toEqual(scenario.restoredEntries);
        expect(await findFileMismatches(device)).toEqual({ orphanedNames: [], missingNames: [] });
        expect(findPlaintextFields(device, 0)).toEqual([]);
      }
    }
    expect(failedRestoreCount).toBeGreaterThan(30);
  },
);

test.each([0, 0.2, 0.6, 0.8])(
  'cancelling at progress %d leaves the journal as it was',
  async (cancelFraction) => {
    const { journal, device, initialState } = await launchPhone();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();

    const restoring = restoreTestBackup(journal, scenario.bytes, {
      password,
      signal: controller.signal,
      onProgress,
    });

    await expect(restoring).rejects.toThrow(BackupCancelledError);
    expect(await readStoredState(device)).toEqual(initialState);
  },
);

test('a disk that fills up during the transaction leaves the journal as it was', async () => {
  const { journal, device, initialState } = await launchPhone();
  const onProgress = (fraction: number) => (device.faults.isStorageFull = fraction > 0.6);

  const restoring = restoreTestBackup(journal, scenario.bytes, { password, onProgress });

  await expect(restoring).rejects.toThrow(RestoreSpaceError);
  expect(await readStoredState(device)).toEqual(initialState);
});
