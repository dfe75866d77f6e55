import { LockedError } from '@/core/errors';

import {
  createPhone,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import {
  fillEditor,
  saveTestDraft,
  saveTestEntry,
  TEST_SECRET,
  type TestEntryValues,
} from '../support/builders';
import { describeAllEntries, describeEntry, findFileMismatches } from '../support/journal-snapshot';
import { createMarkedValues, findPlaintextFields } from '../support/plaintext-scan';
import type { TestJournal } from '../support/test-journal';

const MINUTE_MS = 60_000;
const COLOR = '#5B7669';

async function copyJournal(source: TestJournal, target: TestJournal) {
  const { bytes, summary } = await saveTestBackup(source.journal);
  const password = summary.protectedCount > 0 ? TEST_SECRET.value : undefined;
  return restoreTestBackup(target.journal, bytes, { password });
}

/** Two unlocked phones that hold the same entry. Backups go from `source` to `phone`. */
async function createTwoPhones(values: TestEntryValues = createMarkedValues(0)) {
  const source = await createPhone(TEST_SECRET);
  const phone = await createPhone({ kind: 'pattern', value: '0-1-2-5' });
  const entryId = await saveTestEntry(source.journal, values);
  await copyJournal(source, phone);
  return { source, phone, entryId };
}

/** `minuteCount` orders the edits of the two phones. */
async function editEntry(
  { journal, device }: TestJournal,
  entryId: string,
  minuteCount: number,
  values: TestEntryValues,
) {
  device.clock.setTime(Date.now() + minuteCount * MINUTE_MS);
  const session = await journal.editor.openExistingEntry(entryId);
  await fillEditor(journal, session, values);
  await session.saveEntry();
}

async function readEntry({ journal }: TestJournal, entryId: string) {
  return describeEntry(journal, await journal.entries.loadEntry(entryId));
}

describe('entries', () => {
  test('an entry that only the phone has is kept', async () => {
    const { source, phone } = await createTwoPhones();
    const localId = await saveTestEntry(phone.journal, { title: 'Only here' });

    await copyJournal(source, phone);

    expect((await readEntry(phone, localId)).title).toBe('Only here');
  });

  test('the newer copy of the archive replaces that of the phone, with its files', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await editEntry(phone, entryId, 1, { photoContents: ['replaced photo'] });
    await editEntry(source, entryId, 2, { title: 'Newer', photoContents: ['new photo'] });

    await copyJournal(source, phone);

    expect(await readEntry(phone, entryId)).toEqual(await readEntry(source, entryId));
    expect(await findFileMismatches(phone.device)).toEqual({ orphanedNames: [], missingNames: [] });
  });

  test('the newer copy of the phone is kept', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await editEntry(source, entryId, 1, { title: 'Older' });
    await editEntry(phone, entryId, 2, { title: 'Newer' });

    await copyJournal(source, phone);

    expect((await readEntry(phone, entryId)).title).toBe('Newer');
  });

  test('a tie keeps the copy of the phone', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await phone.device.executeSql(`UPDATE Entry SET title = 'Same time'`);

    await copyJournal(source, phone);

    expect((await readEntry(phone, entryId)).title).toBe('Same time');
  });

  test('the summary counts added, updated and unchanged entries', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    for (const title of ['Same', 'Same too']) await saveTestEntry(source.journal, { title });
    await copyJournal(source, phone);
    await editEntry(source, entryId, 1, { title: 'Updated' });
    for (const title of ['A', 'B', 'C']) await saveTestEntry(source.journal, { title });

    const summary = await copyJournal(source, phone);

    expect(summary).toMatchObject({ addedCount: 3, updatedCount: 1, unchangedCount: 2 });
  });

  test('a photo that the backup lacks is named, and stays a placeholder', async () => {
    const source = await createPhone();
    const entryId = await saveTestEntry(source.journal, { title: 'Hike', photoContents: ['lost'] });
    source.device.files.clear();
    const phone = await createPhone();

    const { problems } = await copyJournal(source, phone);

    expect(problems).toMatchObject([{ kind: 'missingPhoto', entryId, title: 'Hike' }]);
    expect((await readEntry(phone, entryId)).photoContents).toEqual([null]);
  });

  test('a restored entry is found by search', async () => {
    const { phone, entryId } = await createTwoPhones({ body: 'We reached Zürich' });

    const rows = await phone.device.executeSql('SELECT entryId, foldedText FROM EntryText');

    expect(rows).toEqual([{ entryId, foldedText: 'we reached zurich' }]);
  });
});

describe('an entry that is protected on either side ends up protected', () => {
  test('the archive protects the entry and its draft on the phone, leaving no plaintext', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await saveTestDraft(phone.journal, { mood: 2 }, entryId);
    await source.journal.entries.protectEntry(entryId);

    const summary = await copyJournal(source, phone);

    expect(summary.updatedCount).toBe(1);
    expect(findPlaintextFields(phone.device, 0)).toEqual([]);
  });

  test('the newer text of the phone is kept when the archive protects it', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await source.journal.entries.protectEntry(entryId);
    await editEntry(phone, entryId, 1, { title: 'Newer' });
    const expectedEntry = { ...(await readEntry(phone, entryId)), isProtected: true };

    await copyJournal(source, phone);

    expect(await readEntry(phone, entryId)).toEqual(expectedEntry);
  });

  test('a newer protected copy replaces plaintext, leaving none', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await editEntry(source, entryId, 1, { mood: 4, isProtected: true });

    await copyJournal(source, phone);

    expect(findPlaintextFields(phone.device, 0)).toEqual([]);
  });

  test('newer plaintext and its draft are stored encrypted over a protected entry', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await phone.journal.entries.protectEntry(entryId);
    await editEntry(source, entryId, 1, { mood: 4 });
    await saveTestDraft(source.journal, { mood: 5 }, entryId);
    const sourceEntries = await describeAllEntries(source.journal, source.device);

    await copyJournal(source, phone);

    const expectedEntries = sourceEntries.map((entry) => ({ ...entry, isProtected: true }));
    expect(await describeAllEntries(phone.journal, phone.device)).toEqual(expectedEntries);
    expect(findPlaintextFields(phone.device, 0)).toEqual([]);
  });

  test('replacing a protected entry needs the unlock', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    await phone.journal.entries.protectEntry(entryId);
    await editEntry(source, entryId, 1, { mood: 4 });
    phone.journal.lock.lock();

    await expect(copyJournal(source, phone)).rejects.toThrow(LockedError);
  });
});

describe('drafts', () => {
  test('a second draft of one entry is added without a source', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    const localId = await saveTestDraft(phone.journal, { body: 'From the phone' }, entryId);
    const archivedId = await saveTestDraft(source.journal, { body: 'From the archive' }, entryId);

    await copyJournal(source, phone);

    expect(await readEntry(phone, localId)).toMatchObject({
      body: 'From the phone',
      sourceEntryId: entryId,
    });
    expect(await readEntry(phone, archivedId)).toMatchObject({
      body: 'From the archive',
      sourceEntryId: null,
    });
  });

  test('a draft of the phone no longer edits an entry that the archive has saved since', async () => {
    const { source, phone, entryId } = await createTwoPhones();
    const draftId = await saveTestDraft(phone.journal, { body: 'Half done' }, entryId);
    await editEntry(source, entryId, 1, { body: 'Finished' });

    await copyJournal(source, phone);

    const session = await phone.journal.editor.openExistingEntry(entryId);
    expect(session.getState().content.body).toBe('Finished');
    expect(await readEntry(phone, draftId)).toMatchObject({
      body: 'Half done',
      sourceEntryId: null,
    });
  });

  test('a draft that has been saved into its entry since does not come back', async () => {
    const phone = await createPhone();
    const entryId = await saveTestEntry(phone.journal);
    await saveTestDraft(phone.journal, { body: 'Half done' }, entryId);
    const { bytes } = await saveTestBackup(phone.journal);
    await editEntry(phone, entryId, 1, { body: 'Finished' });

    await restoreTestBackup(phone.journal, bytes);

    expect(await describeAllEntries(phone.journal, phone.device)).toMatchObject([
      { body: 'Finished' },
    ]);
  });

  test('a draft becomes the entry that it was saved as on the other phone', async () => {
    const { source, phone } = await createTwoPhones();
    const draftId = await saveTestDraft(source.journal, { body: 'Half done' });
    await copyJournal(source, phone);
    await editEntry(source, draftId, 1, { body: 'Finished' });

    await copyJournal(source, phone);

    expect(await readEntry(phone, draftId)).toMatchObject({ status: 'saved', body: 'Finished' });
  });

  test('a saved entry never becomes a draft again', async () => {
    const { source, phone } = await createTwoPhones();
    const draftId = await saveTestDraft(source.journal, { body: 'Half done' });
    await copyJournal(source, phone);
    await editEntry(phone, draftId, -1, { body: 'Finished' });

    await copyJournal(source, phone);

    expect(await readEntry(phone, draftId)).toMatchObject({ status: 'saved', body: 'Finished' });
  });

  test('a draft whose title is over the limit is restored whole', async () => {
    const { source, phone } = await createTwoPhones();
    const draftId = await saveTestDraft(source.journal, { title: 'x'.repeat(500) });

    await copyJournal(source, phone);

    expect((await readEntry(phone, draftId)).title).toHaveLength(500);
  });
});

describe('categories and settings', () => {
  test('categories with the same name become one', async () => {
    const { source, phone } = await createTwoPhones();
    const { id: categoryId } = await source.journal.categories.createCategory({
      name: 'Été',
      color: COLOR,
    });
    const entryId = await saveTestEntry(source.journal, { categoryId });
    const localCategory = await phone.journal.categories.createCategory({
      name: 'été',
      color: '#836C5F',
    });

    await copyJournal(source, phone);

    expect(await phone.journal.categories.listCategories()).toEqual([localCategory]);
    expect((await readEntry(phone, entryId)).categoryId).toBe(localCategory.id);
  });

  test('a category that was renamed since the backup keeps its new name', async () => {
    const { journal } = await createPhone();
    const { id } = await journal.categories.createCategory({ name: 'Work', color: COLOR });
    const { bytes } = await saveTestBackup(journal);
    await journal.categories.updateCategory(id, { name: 'Studio', color: COLOR });

    await restoreTestBackup(journal, bytes);

    expect(await journal.categories.listCategories()).toMatchObject([{ name: 'Studio' }]);
  });

  test('a setting that was chosen on the phone is kept', async () => {
    const { source, phone } = await createTwoPhones();
    await source.journal.settings.updateSettings({ appearance: 'dark' });
    await phone.journal.settings.updateSettings({ appearance: 'sand' });

    await copyJournal(source, phone);

    expect((await phone.journal.settings.getSettings()).appearance).toBe('sand');
  });

  test('an empty journal takes the date of the archive as its last backup', async () => {
    const { source, phone } = await createTwoPhones();

    const { lastBackupAt } = await phone.journal.settings.getSettings();

    expect(lastBackupAt).toBe((await source.journal.settings.getSettings()).lastBackupAt);
  });

  test('a used journal keeps the date of its own last backup', async () => {
    const { source } = await createTwoPhones();
    const phone = await createPhone();
    await saveTestEntry(phone.journal);

    await copyJournal(source, phone);

    expect((await phone.journal.settings.getSettings()).lastBackupAt).toBeNull();
  });
});

test('restoring twice into a used journal changes nothing', async () => {
  const { source, phone, entryId } = await createTwoPhones();
  await saveTestDraft(phone.journal, { mood: 1 }, entryId);
  await saveTestDraft(source.journal, { mood: 2 }, entryId);
  await source.journal.entries.protectEntry(entryId);
  await copyJournal(source, phone);
  const expectedState = await readStoredState(phone.device);

  const summary = await copyJournal(source, phone);

  expect(summary).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 2 });
  expect(await readStoredState(phone.device)).toEqual(expectedState);
});
