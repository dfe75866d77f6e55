import {
  createUnlockedJournal,
  openTestEditor,
  saveTestEntry,
  TEST_SECRET,
} from '../../../test/support/builders';
import { FAST_KDF_OPTIONS } from '../../../test/support/fast-kdf';
import { createMarkedValues, findPlaintextFields } from '../../../test/support/plaintext-scan';
import { launchJournal } from '../../../test/support/test-journal';

const createJournal = () => createUnlockedJournal(FAST_KDF_OPTIONS);

async function loadOnlyDraft(journal) {
  const [{ id }] = (await journal.lists.listDrafts(null)).summaries;
  return journal.entries.loadEntry(id);
}

it.each(['close', 'saveAsDraft'])('%s stores text that is typed during its write', async (name) => {
  const { journal, device } = await createJournal();
  const session = await openTestEditor(journal, { body: 'ab' });
  device.beforeDatabaseRead = () => session.updateContent({ body: 'abc' });

  await session[name]();

  expect((await loadOnlyDraft(journal)).content.body).toBe('abc');
});

it('an editor that opens while its entry is being protected writes no plaintext', async () => {
  const { journal, device } = await createJournal();
  const entryId = await saveTestEntry(journal, createMarkedValues(0));
  const [session] = await Promise.all([
    journal.editor.openExistingEntry(entryId),
    journal.entries.protectEntry(entryId),
  ]);

  session.updateContent({ mood: 3 });
  await session.close();

  expect(findPlaintextFields(device, 0)).toEqual([]);
});

it('an editor that opens while the lock is being removed is closed', async () => {
  const { journal } = await createJournal();
  const entryId = await saveTestEntry(journal, { isProtected: true });

  const [session] = await Promise.all([
    journal.editor.openExistingEntry(entryId),
    journal.lock.removeLock(),
  ]);

  expect(session.getState().isClosed).toBe(true);
});

it('a draft’s updatedAt does not decrease when the clock moves back', async () => {
  const { journal, device } = await createJournal();
  const session = await openTestEditor(journal, { body: 'ab' });
  await session.flushDraft();
  const { updatedAt } = await loadOnlyDraft(journal);
  device.clock.setTime(updatedAt - 60_000);

  session.updateContent({ body: 'abc' });
  await session.close();

  expect((await loadOnlyDraft(journal)).updatedAt).toBeGreaterThanOrEqual(updatedAt);
});

describe('any order of locking, unlocking and flushing', () => {
  const STEPS = {
    lock: (journal) => journal.lock.lock(),
    unlock: (journal) => journal.lock.unlock(TEST_SECRET.value),
    flush: (_journal, session) => session.flushDraft(),
  };
  const names = Object.keys(STEPS);
  const sequences = names.flatMap((first) =>
    names.flatMap((second) => names.map((third) => [first, second, third])),
  );

  it.each(sequences)('%s, %s, %s and close, all at once, keep the text', async (...stepNames) => {
    const { journal, device } = await createJournal();
    const session = await openTestEditor(journal, { isProtected: true, body: 'Unsaved' });

    await Promise.all([...stepNames.map((name) => STEPS[name](journal, session)), session.close()]);

    const restartedJournal = await launchJournal(device);
    await restartedJournal.lock.unlock(TEST_SECRET.value);
    expect((await loadOnlyDraft(restartedJournal)).content.body).toBe('Unsaved');
  });
});
