import {
  createUnlockedJournal,
  fillEditor,
  openTestEditor,
  saveTestDraft,
  saveTestEntry,
  TEST_SECRET,
} from '../support/builders';
import {
  ALL_MARKED_FIELDS,
  createMarkedValues,
  createMarker,
  findPlaintextFields,
  scanForMarkers,
} from '../support/plaintext-scan';

describe('the scan', () => {
  test('finds every field of an unprotected entry', async () => {
    const { journal, device } = await createUnlockedJournal();

    await saveTestEntry(journal, createMarkedValues(1));

    expect(findPlaintextFields(device, 1)).toEqual(ALL_MARKED_FIELDS);
  });

  test('finds the fields of an unprotected draft after an autosave', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, createMarkedValues(1));

    await session.flushDraft();

    expect(findPlaintextFields(device, 1)).toEqual(
      expect.arrayContaining(['title', 'body', 'tag', 'canvas', 'photo']),
    );
  });

  test('finds a photo that is only in the picker’s cache', async () => {
    const { device } = await createUnlockedJournal();
    device.photoLibrary.selectPhotos([createMarker('photo', 1)]);

    await device.photoLibrary.picker.pickPhotos(1);

    expect(findPlaintextFields(device, 1)).toEqual(['photo']);
  });
});

describe('no plaintext is stored', () => {
  test('after each autosave of a protected draft', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true });

    for (const revisionIndex of [1, 2, 3]) {
      await fillEditor(journal, session, createMarkedValues(revisionIndex));
      await session.flushDraft();

      expect(scanForMarkers(device).size).toBe(0);
    }
  });

  test('after the Protect toggle is turned on in an autosaved draft', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, createMarkedValues(1));
    await session.flushDraft();

    await session.setProtectOnSave(true);

    expect(findPlaintextFields(device, 1)).toEqual([]);
  });

  test('after the Protect toggle is turned off, until Save', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { ...createMarkedValues(1), isProtected: true });
    const session = await journal.editor.openExistingEntry(entryId);

    await fillEditor(journal, session, { ...createMarkedValues(2), isProtected: false });
    await session.flushDraft();

    expect(scanForMarkers(device).size).toBe(0);
  });

  test('after photos from the picker are added to a protected draft', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true });
    const pickedPhotos = device.photoLibrary.selectPhotos([createMarker('photo', 1)]);
    await device.photoLibrary.picker.pickPhotos(1);

    const { addedPhotos } = await session.importPhotos(pickedPhotos);

    expect(addedPhotos).toHaveLength(1);
    expect(findPlaintextFields(device, 1)).toEqual([]);
  });

  test('after the app goes to the background with unsaved protected changes', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { ...createMarkedValues(1), isProtected: true });

    journal.lifecycle.handleAppStatus('background');
    await session.close();

    expect(await journal.lists.countDrafts()).toBe(1);
    expect(findPlaintextFields(device, 1)).toEqual([]);
  });

  test('after an existing entry is protected', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, createMarkedValues(1));

    await journal.entries.protectEntry(entryId);

    expect(findPlaintextFields(device, 1)).toEqual([]);
  });

  test('after an existing entry is protected in the editor and saved', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, createMarkedValues(1));
    const session = await journal.editor.openExistingEntry(entryId);

    await session.setProtectOnSave(true);
    await session.saveEntry();

    expect(findPlaintextFields(device, 1)).toEqual([]);
  });

  test('of the earlier revisions and the draft of an entry that is then protected', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, createMarkedValues(1));
    const session = await journal.editor.openExistingEntry(entryId);
    await fillEditor(journal, session, createMarkedValues(2));
    await session.saveEntry();
    await saveTestDraft(journal, createMarkedValues(3), entryId);

    await journal.entries.protectEntry(entryId);

    expect(scanForMarkers(device).size).toBe(0);
  });

  test('after the secret is changed', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestEntry(journal, { ...createMarkedValues(1), isProtected: true });

    await journal.lock.changeSecret({ ...TEST_SECRET, value: 'another password' });

    expect(findPlaintextFields(device, 1)).toEqual([]);
  });
});
