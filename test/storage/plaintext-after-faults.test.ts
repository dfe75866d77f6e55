import { StorageFullError } from '@/core/errors';

import { createUnlockedJournal, openTestEditor, saveTestEntry } from '../support/builders';
import { FAST_KDF_OPTIONS } from '../support/fast-kdf';
import {
  createMarkedBody,
  createMarkedValues,
  findPlaintextFields,
} from '../support/plaintext-scan';

test('Protect removes what a rolled-back first autosave left in free database pages', async () => {
  const { journal, device } = await createUnlockedJournal(FAST_KDF_OPTIONS);
  await journal.entries.deleteEntry(await saveTestEntry(journal, { body: 'x'.repeat(50_000) }));
  const [{ page_count: pageCount }] = await device.executeSql('PRAGMA page_count');
  // A small cache makes SQLite write pages to the file before the disk is found to be full.
  await device.executeSql('PRAGMA cache_size = 1');
  await device.executeSql(`PRAGMA max_page_count = ${pageCount}`);
  const session = await openTestEditor(journal, { body: createMarkedBody(0, 4000) });
  await expect(session.flushDraft()).rejects.toThrow(StorageFullError);
  expect(findPlaintextFields(device, 0)).toEqual(['body']);
  session.updateContent({ body: createMarkedBody(0, 1) });

  await session.setProtectOnSave(true);
  await session.close();

  expect(findPlaintextFields(device, 0)).toEqual([]);
});

test('the next write deletes a plaintext photo that protecting could not delete', async () => {
  const { journal, device } = await createUnlockedJournal(FAST_KDF_OPTIONS);
  const entryId = await saveTestEntry(journal, createMarkedValues(0));
  const deleteFile = jest.spyOn(device.dependencies.fileStore, 'deleteFile');
  deleteFile.mockRejectedValue(new Error('Device or resource busy'));
  await journal.entries.protectEntry(entryId);
  deleteFile.mockRestore();
  expect(findPlaintextFields(device, 0)).toContain('photo');

  await saveTestEntry(journal);

  expect(findPlaintextFields(device, 0)).toEqual([]);
});
