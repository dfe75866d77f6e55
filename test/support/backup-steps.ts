import type { TaskOptions } from '@/core/backup/backup-types';
import type { Journal } from '@/core/journal';
import type { Secret } from '@/core/lock/lock-types';

import { FakeBackupStorage } from './fake-backup-storage';
import { FAST_KDF_OPTIONS } from './fast-kdf';
import { describeAllEntries } from './journal-snapshot';
import type { TestDevice } from './test-device';
import { createTestJournal, getJournalDevice, type TestJournal } from './test-journal';

/** A fresh install with a fast KDF. With `secret`, its lock is set up and unlocked. */
export async function createPhone(secret?: Secret): Promise<TestJournal> {
  const phone = await createTestJournal(FAST_KDF_OPTIONS);
  if (secret) await phone.journal.lock.setUpLock(secret);
  return phone;
}

/** Saves a backup into an empty directory. */
export async function saveTestBackup(journal: Journal, password?: string) {
  const storage = new FakeBackupStorage();
  const summary = await journal.backup.saveBackup(storage.directory, { password });
  return { summary, bytes: storage.files.get(summary.fileName) as Uint8Array };
}

export function openTestBackup(journal: Journal, bytes: Uint8Array) {
  return journal.backup.openBackup(getJournalDevice(journal).backupStorage.createPickedFile(bytes));
}

export async function restoreTestBackup(
  journal: Journal,
  bytes: Uint8Array,
  { password, ...options }: TaskOptions & { readonly password?: string } = {},
) {
  const backup = await openTestBackup(journal, bytes);
  try {
    if (password && !(await backup.unlock(password))) throw new Error('The password is wrong');
    return await backup.restore(options);
  } finally {
    await backup.close();
  }
}

/** Every row of every table and every file, for checking that nothing at all has changed. */
export async function readStoredState(device: TestDevice) {
  const tables = await device.executeSql<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables)
    rowsByTable[name] = await device.executeSql(`SELECT * FROM ${name}`);
  return { rowsByTable, files: new Map(device.files) };
}

/** Restores into a fresh install and describes every entry that it then holds. */
export async function restoreOnNewDevice(bytes: Uint8Array) {
  const { journal, device } = await createPhone();
  await restoreTestBackup(journal, bytes);
  return describeAllEntries(journal, device);
}
