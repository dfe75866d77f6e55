import type { Settings } from '../settings/settings-types';
import type { BackupRepository } from './backup-repository';

const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;
const MIN_CHANGED_ENTRY_COUNT = 10;

/** Due when 10 entries have changed, with no backup and no dismissal in the last 30 days. */
export async function isReminderDue(
  backupRepository: BackupRepository,
  { lastBackupAt, backupReminderDismissedAt }: Settings,
  now: number,
): Promise<boolean> {
  // The absolute value keeps a timestamp from a wrongly set clock from silencing it for years.
  const isRecent = (timestamp: number | null): boolean =>
    timestamp !== null && Math.abs(now - timestamp) < REMINDER_INTERVAL_MS;
  if (isRecent(lastBackupAt) || isRecent(backupReminderDismissedAt)) return false;
  const changedCount = await backupRepository.countEntriesChangedSince(
    lastBackupAt ?? 0,
    MIN_CHANGED_ENTRY_COUNT,
  );
  return changedCount >= MIN_CHANGED_ENTRY_COUNT;
}
