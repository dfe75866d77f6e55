import { createUnlockedJournal, saveTestEntry } from '../../test/support/builders';
import { createTestDevice } from '../../test/support/test-device';
import { createTestJournal, launchJournal } from '../../test/support/test-journal';

const ORPHANED_FILE = ['stray.jpg', new Uint8Array(1)];

describe('opening the database', () => {
  it('refuses a newer format and leaves the file untouched', async () => {
    const { device } = await createTestJournal();
    await device.executeSql('PRAGMA user_version = 999');
    const expectedBytes = device.getDatabaseBytes();

    await expect(launchJournal(device)).rejects.toMatchObject({
      userMessage: expect.stringContaining('newer version'),
    });

    expect(Buffer.compare(device.getDatabaseBytes(), expectedBytes)).toBe(0);
  });

  it('refuses an unreadable file and deletes no photo', async () => {
    const device = createTestDevice({ databaseBytes: new Uint8Array(4096).fill(1) });
    device.files.set(...ORPHANED_FILE);

    await expect(launchJournal(device)).rejects.toMatchObject({
      userMessage: expect.stringContaining('couldn’t be read'),
    });

    expect(device.files.size).toBe(1);
  });

  it('completes a migration that a kill interrupted', async () => {
    const device = createTestDevice();
    device.faults.scheduleFault(2, 'kill');
    await expect(launchJournal(device)).rejects.toThrow();

    const journal = await launchJournal(device);

    expect(await journal.lists.listRecentEntries()).toEqual([]);
  });

  it('rejects plaintext in a protected row', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestEntry(journal, { isProtected: true });

    await expect(device.executeSql("UPDATE Entry SET body = 'leak'")).rejects.toThrow('CHECK');
  });
});

describe('startup cleanup', () => {
  it('deletes unreferenced files and keeps those of locked entries', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestEntry(journal, { photoContents: ['photo'], isProtected: true });
    const expectedFileNames = [...device.files.keys()];
    device.files.set(...ORPHANED_FILE);

    await launchJournal(device);

    expect([...device.files.keys()]).toEqual(expectedFileNames);
  });

  it('deletes no file when the database was just created', async () => {
    const device = createTestDevice();
    device.files.set(...ORPHANED_FILE);

    await launchJournal(device);

    expect(device.files.size).toBe(1);
  });

  it('keeps the files of a lost database at later launches too', async () => {
    const device = createTestDevice();
    device.files.set(...ORPHANED_FILE);
    await launchJournal(device);

    await launchJournal(device);

    expect(device.files.size).toBe(1);
  });

  it('deletes copies that the picker left', async () => {
    const { device } = await createTestJournal();
    device.photoLibrary.selectPhotos(['photo']);
    await device.photoLibrary.picker.pickPhotos(1);

    await launchJournal(device);

    expect(device.photoLibrary.cacheFiles.size).toBe(0);
  });
});
