import {
  createUnlockedJournal,
  fillEditor,
  saveTestDraft,
  saveTestEntry,
  TEST_SECRET,
} from '../support/builders';
import { FAST_KDF_OPTIONS } from '../support/fast-kdf';
import { describeAllEntries, findFileMismatches } from '../support/journal-snapshot';
import { createMarkedValues, createMarker, findPlaintextFields } from '../support/plaintext-scan';
import { createTestDevice } from '../support/test-device';
import { launchJournal } from '../support/test-journal';

const NEW_SECRET = { kind: 'pattern', value: '0-4-8-5' };

const saveDraftOf = async (journal, entryId) =>
  (await journal.editor.openExistingEntry(entryId)).saveEntry();

const OPERATIONS = {
  protect: (journal, ids) => journal.entries.protectEntry(ids.publicId),
  unprotect: (journal, ids) => journal.entries.unprotectEntry(ids.protectedId),
  'save an unprotected entry': (journal, ids) => saveDraftOf(journal, ids.publicId),
  'save a protected entry': (journal, ids) => saveDraftOf(journal, ids.protectedId),
  'save with the Protect toggle on': (journal, ids) => saveDraftOf(journal, ids.toggledId),
  'turn the Protect toggle on': async (journal, ids) =>
    fillEditor(journal, await journal.editor.openExistingEntry(ids.draftId), { isProtected: true }),
  delete: (journal, ids) => journal.entries.deleteEntry(ids.protectedId),
  'change the secret': (journal) => journal.lock.changeSecret(NEW_SECRET),
  'remove the lock': (journal) => journal.lock.removeLock(),
  'delete all protected entries': (journal) => journal.lock.deleteAllProtectedEntries(),
};

/** Three saved entries, each with a draft, and one draft of a new entry. Each has a photo. */
async function createInitialState() {
  const { journal, device } = await createUnlockedJournal(FAST_KDF_OPTIONS);
  const publicId = await saveTestEntry(journal, createMarkedValues(0));
  const protectedId = await saveTestEntry(journal, { ...createMarkedValues(1), isProtected: true });
  const toggledId = await saveTestEntry(journal, createMarkedValues(2));
  await saveTestDraft(journal, { mood: 1, photoContents: [createMarker('photo', 0)] }, publicId);
  await saveTestDraft(journal, { mood: 2, photoContents: [createMarker('photo', 1)] }, protectedId);
  await saveTestDraft(journal, { mood: 3, isProtected: true }, toggledId);
  const draftId = await saveTestDraft(journal, createMarkedValues(3));
  const ids = { publicId, protectedId, toggledId, draftId };
  const entries = await describeAllEntries(journal, device);
  return { ids, entries, databaseBytes: device.getDatabaseBytes(), files: device.files };
}

async function runOperation(initialState, operation, fault?) {
  const device = createTestDevice({
    ...FAST_KDF_OPTIONS,
    databaseBytes: initialState.databaseBytes,
  });
  initialState.files.forEach((bytes, fileName) => device.files.set(fileName, bytes));
  const journal = await launchJournal(device);
  await journal.lock.unlock(TEST_SECRET.value);
  if (fault) device.faults.scheduleFault(fault.stepIndex, fault.kind);
  const [{ status }] = await Promise.allSettled([operation(journal, initialState.ids)]);
  device.faults.clearFaults();
  return { device, wasAcknowledged: status === 'fulfilled' };
}

/** Restarts, unlocks with whichever secret works, and reads everything. */
async function readAfterRestart(device) {
  const journal = await launchJournal(device);
  const acceptedSecrets = [];
  for (const secret of journal.lock.getState().kind === 'none' ? [] : [TEST_SECRET, NEW_SECRET]) {
    if ((await journal.lock.unlock(secret.value)) === 'unlocked') acceptedSecrets.push(secret);
  }
  const entries = await describeAllEntries(journal, device);
  return { entries, acceptedSecrets, lockKind: journal.lock.getState().kind };
}

/** An entry and its draft change together, so they are compared together. */
const selectEntryAndDraft = (entries, entryIndex) =>
  entries.filter((entry) => entry.title === createMarker('title', entryIndex));

let initialState;
beforeAll(async () => {
  initialState = await createInitialState();
});

describe.each(['error', 'kill'])('a restart after one %s at any write step', (kind) => {
  it.each(Object.entries(OPERATIONS))(
    'leaves each entry whole and nothing stray: %s',
    async (_name, operation) => {
      const completed = await readAfterRestart(
        (await runOperation(initialState, operation)).device,
      );
      expect(completed).not.toMatchObject({ entries: initialState.entries, lockKind: 'password' });

      for (let stepIndex = 0; ; stepIndex += 1) {
        const { device, wasAcknowledged } = await runOperation(initialState, operation, {
          stepIndex,
          kind,
        });
        if (!device.faults.hasFaultOccurred) break;

        const actual = await readAfterRestart(device);

        if (wasAcknowledged) expect(actual).toEqual(completed);
        expect(actual.acceptedSecrets).toHaveLength(actual.lockKind === 'none' ? 0 : 1);
        expect(await findFileMismatches(device)).toEqual({ orphanedNames: [], missingNames: [] });
        for (const entryIndex of [0, 1, 2, 3]) {
          const rows = selectEntryAndDraft(actual.entries, entryIndex);
          const allowedStates = [initialState, completed].map(({ entries }) =>
            selectEntryAndDraft(entries, entryIndex),
          );
          expect(allowedStates).toContainEqual(rows);
          if (rows.every((row) => row.isProtected) && rows.length > 0) {
            expect(findPlaintextFields(device, entryIndex)).toEqual([]);
          }
        }
      }
    },
  );
});
