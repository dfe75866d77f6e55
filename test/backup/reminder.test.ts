import { createPhone, saveTestBackup } from '../support/backup-steps';
import { saveTestDraft, saveTestEntry } from '../support/builders';

const DAY_MS = 24 * 60 * 60 * 1000;

async function saveEntries(journal, entryCount: number) {
  for (let index = 0; index < entryCount; index += 1) await saveTestEntry(journal);
}

test.each([
  [9, false],
  [10, true],
])('with no backup and %d entries, due is %s', async (entryCount, isDue) => {
  const { journal } = await createPhone();
  await saveEntries(journal, entryCount);
  await saveTestDraft(journal, { body: 'A draft does not count' });

  expect(await journal.backup.isReminderDue()).toBe(isDue);
});

test.each([
  [29, 10, false],
  [31, 9, false],
  [31, 10, true],
])('%d days and %d entries after a backup, due is %s', async (dayCount, entryCount, isDue) => {
  const { journal, device } = await createPhone();
  await saveEntries(journal, 3);
  await saveTestBackup(journal);
  await saveEntries(journal, entryCount);

  device.clock.advanceTime(dayCount * DAY_MS);

  expect(await journal.backup.isReminderDue()).toBe(isDue);
});

test.each([
  [29, false],
  [31, true],
])('%d days after it is dismissed, due is %s', async (dayCount, isDue) => {
  const { journal, device } = await createPhone();
  await saveEntries(journal, 10);
  await journal.backup.dismissReminder();

  device.clock.advanceTime(dayCount * DAY_MS);

  expect(await journal.backup.isReminderDue()).toBe(isDue);
});
