import type { BackupService, SaveSummary } from '@/core/backup/backup-types';
import type { UnlockActions } from '@/features/lock/use-unlock';
import { showError, showToast } from '@/shared/feedback/feedback';

import { runCancellable } from './run-cancellable';

interface SaveFlowSteps {
  readonly backup: BackupService;
  readonly unlock: UnlockActions;
  /** Resolves to null when the user cancels. */
  readonly askForNewPassword: () => Promise<string | null>;
  readonly showSummary: (summary: SaveSummary) => void;
}

async function saveToPickedDirectory(steps: SaveFlowSteps, password?: string): Promise<void> {
  const { backup, unlock, showSummary } = steps;
  const directory = await backup.pickDirectory();
  if (directory === null) return;
  // The journal may have locked while the picker was open.
  await unlock.runUnlocked(async () => {
    const summary = await runCancellable(
      {
        icon: 'archive',
        title: 'Saving your backup',
        message: 'Keep Inkfold open until it’s done.',
      },
      (options) => backup.saveBackup(directory, { ...options, password }),
    );
    if (summary) showSummary(summary);
    else showToast('Backup cancelled');
  });
}

/** Leads from "Save a backup" to its summary or error. It never rejects. */
export async function runSaveFlow(steps: SaveFlowSteps): Promise<void> {
  try {
    if (!(await steps.backup.needsBackupPassword())) return await saveToPickedDirectory(steps);
    if (!(await steps.unlock.requestUnlock())) return;
    const password = await steps.askForNewPassword();
    if (password !== null) await saveToPickedDirectory(steps, password);
  } catch (error) {
    await showError('Couldn’t save the backup', error);
  }
}
