import type { BackupService, OpenBackup, RestoreSummary } from '@/core/backup/backup-types';
import { getUserMessage } from '@/core/errors';
import { formatLocalDate } from '@/core/local-date';
import type { LockService } from '@/core/lock/lock-types';
import type { UnlockActions } from '@/features/lock/use-unlock';
import { confirmAction, showMessage, showToast } from '@/shared/feedback/feedback';
import { formatDate, formatTime } from '@/shared/format/dates';

import { formatContents } from './backup-text';
import { runCancellable } from './run-cancellable';

/** 'skipped' means that the user chose to leave out the protected entries. */
export type PasswordOutcome = 'unlocked' | 'skipped';

interface RestoreFlowSteps {
  readonly backup: BackupService;
  readonly lock: LockService;
  readonly unlock: UnlockActions;
  /** Resolves to null when the user cancels. */
  readonly askForPassword: (openBackup: OpenBackup) => Promise<PasswordOutcome | null>;
  readonly showSummary: (summary: RestoreSummary) => void;
}

function confirmRestore(openBackup: OpenBackup): Promise<boolean> {
  const { createdAt, photoCount } = openBackup;
  const date = formatDate(formatLocalDate(createdAt), 'dayMonthYear');
  return confirmAction({
    icon: 'settings_backup_restore',
    title: 'Restore this backup?',
    message:
      `Saved on ${date} at ${formatTime(createdAt)}, with ${formatContents(openBackup, photoCount)}.` +
      '\n\nIt’s added to your journal. If an entry is in both, the newer one is kept.',
    confirmLabel: 'Restore',
  });
}

async function requestPhoneKey({ lock, unlock }: RestoreFlowSteps): Promise<boolean> {
  if (lock.getState().kind !== 'none') return unlock.requestUnlock();
  const isConfirmed = await confirmAction({
    icon: 'lock',
    title: 'Set up a lock on this phone',
    message: 'Protected entries stay protected here. You can use the same password or a new one.',
    confirmLabel: 'Set up lock',
  });
  return isConfirmed && unlock.requestLockKey();
}

/** Resolves to false when the user cancels. */
async function prepareProtectedEntries(
  steps: RestoreFlowSteps,
  openBackup: OpenBackup,
): Promise<boolean> {
  if (openBackup.protectedCount === 0) return true;
  const outcome = await steps.askForPassword(openBackup);
  return outcome === 'unlocked' ? requestPhoneKey(steps) : outcome === 'skipped';
}

async function restoreOpenBackup(steps: RestoreFlowSteps, openBackup: OpenBackup): Promise<void> {
  if (!(await confirmRestore(openBackup))) return;
  if (!(await prepareProtectedEntries(steps, openBackup))) return;
  await steps.unlock.runUnlocked(async () => {
    const summary = await runCancellable(
      {
        icon: 'settings_backup_restore',
        title: 'Restoring your journal',
        message: 'Keep Inkfold open until it’s done.',
      },
      openBackup.restore,
    );
    if (summary) steps.showSummary(summary);
    else showToast('Restore cancelled. Nothing was changed.');
  });
}

/** Leads from "Restore a backup" to its summary or error. It never rejects. */
export async function runRestoreFlow(steps: RestoreFlowSteps): Promise<void> {
  try {
    const file = await steps.backup.pickFile();
    if (file === null) return;
    const openBackup = await runCancellable(
      {
        icon: 'search',
        title: 'Checking the backup',
        message: 'Making sure every file is intact.',
      },
      (options) => steps.backup.openBackup(file, options),
    );
    if (openBackup) await restoreOpenBackup(steps, openBackup).finally(openBackup.close);
  } catch (error) {
    await showMessage({
      icon: 'error',
      tone: 'danger',
      title: 'Couldn’t restore the backup',
      message: `${getUserMessage(error)}\n\nYour journal hasn’t changed.`,
    });
  }
}
