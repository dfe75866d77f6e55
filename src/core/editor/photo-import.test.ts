import { createUnlockedJournal, openTestEditor, TEST_SECRET } from '../../../test/support/builders';
import { createTestJournal } from '../../../test/support/test-journal';
import { StorageFullError } from '../errors';

const createPhotoContents = (count) =>
  Array.from({ length: count }, (_, index) => `photo ${index}`);

describe('importPhotos', () => {
  it('reports an unreadable photo and adds the others', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal);

    const result = await session.importPhotos(device.photoLibrary.selectPhotos(['a', null, 'c']));

    expect(result.unreadableCount).toBe(1);
    expect(session.getState().content.photos).toHaveLength(2);
  });

  it('stops at 30 photos and counts the rest', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { photoContents: createPhotoContents(29) });

    const result = await session.importPhotos(device.photoLibrary.selectPhotos(['a', 'b', 'c']));

    expect(result.overLimitCount).toBe(2);
    expect(session.getState().content.photos).toHaveLength(30);
  });

  it('reports full storage and leaves no file', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal);
    device.faults.isStorageFull = true;

    const result = await session.importPhotos(device.photoLibrary.selectPhotos(['a']));

    expect(result.writeError).toBeInstanceOf(StorageFullError);
    expect(device.files.size).toBe(0);
  });

  it('deletes the cached copies', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal);
    device.photoLibrary.selectPhotos(['a']);
    const { photos } = await device.photoLibrary.picker.pickPhotos(30);

    await session.importPhotos(photos);

    expect(device.photoLibrary.cacheFiles.size).toBe(0);
  });

  it('keeps one photo file after adding 3, removing 2 and saving', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { photoContents: createPhotoContents(3) });
    const [remainingPhoto] = session.getState().content.photos;

    session.updateContent({ photos: [remainingPhoto] });
    await session.saveEntry();

    const [{ thumbnailFileName }] = await journal.lists.listRecentEntries();
    const photoFileNames = [...device.files.keys()].filter((name) => name !== thumbnailFileName);
    expect(photoFileNames).toEqual([remainingPhoto.fileName]);
  });

  it('keeps no file after adding 3 and discarding', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { photoContents: createPhotoContents(3) });

    await session.discard();

    expect(device.files.size).toBe(0);
  });

  it('imports into a protected draft after the unlock when the picker outlasted it', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true, body: 'Private' });
    journal.lock.lock();

    const importing = session.importPhotos(device.photoLibrary.selectPhotos(['a', 'b']));
    await journal.lock.unlock(TEST_SECRET.value);
    await importing;

    const encryptedPhoto = { fileName: expect.stringMatching(/\.enc$/) };
    expect(session.getState().content).toMatchObject({
      body: 'Private',
      photos: [encryptedPhoto, encryptedPhoto],
    });
  });
});
