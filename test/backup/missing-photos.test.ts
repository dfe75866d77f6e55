import {
  createPhone,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import { saveTestDraft, saveTestEntry, TEST_SECRET } from '../support/builders';
import { describeEntry, findFileMismatches } from '../support/journal-snapshot';

const NO_MISMATCHES = { orphanedNames: [], missingNames: [] };

async function readEntry(journal, entryId: string) {
  return describeEntry(journal, await journal.entries.loadEntry(entryId));
}

async function editTitle(journal, entryId: string, title: string) {
  const session = await journal.editor.openExistingEntry(entryId);
  session.updateContent({ title });
  await session.saveEntry();
}

describe.each([
  ['an unprotected entry', false],
  ['a protected entry', true],
])('%s', (_name, isProtected) => {
  const options = { password: isProtected ? TEST_SECRET.value : undefined };

  async function createBackedUpPhone() {
    const phone = await createPhone(TEST_SECRET);
    const entryId = await saveTestEntry(phone.journal, { isProtected, photoContents: ['trail'] });
    const { bytes } = await saveTestBackup(phone.journal);
    return { ...phone, entryId, bytes };
  }

  test('gets its missing photo from the archive, and counts as updated', async () => {
    const { journal, device, entryId, bytes } = await createBackedUpPhone();
    device.files.clear();

    const summary = await restoreTestBackup(journal, bytes, options);

    expect((await readEntry(journal, entryId)).photoContents).toEqual(['trail']);
    expect(summary).toMatchObject({ updatedCount: 1, unchangedCount: 0 });
    expect(await findFileMismatches(device)).toEqual(NO_MISMATCHES);
  });

  test('keeps its newer text when it gets a missing photo', async () => {
    const { journal, device, entryId, bytes } = await createBackedUpPhone();
    await editTitle(journal, entryId, 'Newer');
    device.files.clear();

    await restoreTestBackup(journal, bytes, options);

    expect(await readEntry(journal, entryId)).toMatchObject({
      title: 'Newer',
      isProtected,
      photoContents: ['trail'],
    });
  });

  test('passes a recovered photo on to its draft', async () => {
    const { journal, device, entryId, bytes } = await createBackedUpPhone();
    const draftId = await saveTestDraft(journal, { mood: 2 }, entryId);
    device.files.clear();

    await restoreTestBackup(journal, bytes, options);

    expect((await readEntry(journal, draftId)).photoContents).toEqual(['trail']);
  });

  test('is not changed by a second restore after a photo was recovered', async () => {
    const { journal, device, bytes } = await createBackedUpPhone();
    device.files.clear();
    await restoreTestBackup(journal, bytes, options);
    const expectedState = await readStoredState(device);

    await restoreTestBackup(journal, bytes, options);

    expect(await readStoredState(device)).toEqual(expectedState);
  });

  test('keeps a photo that its newer copy in the archive lacks', async () => {
    const source = await createBackedUpPhone();
    const { journal, device } = await createPhone(TEST_SECRET);
    await restoreTestBackup(journal, source.bytes, options);
    await editTitle(source.journal, source.entryId, 'Newer');
    source.device.files.clear();
    const { bytes } = await saveTestBackup(source.journal);

    const { problems } = await restoreTestBackup(journal, bytes, options);

    expect(await readEntry(journal, source.entryId)).toMatchObject({
      title: 'Newer',
      photoContents: ['trail'],
    });
    expect(problems).toEqual([]);
    expect(await findFileMismatches(device)).toEqual(NO_MISMATCHES);
  });
});

test('a photo from before an entry was protected is recovered encrypted', async () => {
  const { journal, device } = await createPhone(TEST_SECRET);
  const entryId = await saveTestEntry(journal, { photoContents: ['trail'] });
  const { bytes } = await saveTestBackup(journal);
  await journal.entries.protectEntry(entryId);
  device.files.clear();

  await restoreTestBackup(journal, bytes);

  expect((await readEntry(journal, entryId)).photoContents).toEqual(['trail']);
  expect([...device.files.keys()]).toEqual([expect.stringMatching(/\.enc$/)]);
});

test('a photo file that cannot be read is named, and does not stop the backup', async () => {
  const { journal, device } = await createPhone();
  const entryId = await saveTestEntry(journal, { photoContents: ['trail'] });
  jest.spyOn(device.dependencies.fileStore, 'readFile').mockRejectedValue(new Error('EIO'));

  const { summary } = await saveTestBackup(journal);

  expect(summary).toMatchObject({ photoCount: 0, problems: [{ kind: 'missingPhoto', entryId }] });
});
