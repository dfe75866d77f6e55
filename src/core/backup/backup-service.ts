import type { AppLifecycle } from '../lifecycle/app-lifecycle';
import { createCredentials } from '../lock/lock-credentials';
import type { BackupFilePicker } from '../platform/backup-file-picker';
import { isReminderDue } from './backup-reminder';
import type { BackupService } from './backup-types';
import { openBackup, type OpenBackupDependencies } from './restore/open-backup';
import { saveBackup, type SaveBackupDependencies } from './save/save-backup';
import { createCheckpoint } from './task-progress';

type BackupServiceDependencies = SaveBackupDependencies &
  OpenBackupDependencies & {
    readonly backupFilePicker: BackupFilePicker;
    readonly lifecycle: AppLifecycle;
  };

export function createBackupService(dependencies: BackupServiceDependencies): BackupService {
  const { backupRepository, lockRepository, settingsRepository, backupFilePicker } = dependencies;
  const { cryptography, sessionRegistry, lifecycle, changes, clock } = dependencies;

  return {
    countEntries: backupRepository.countEntries,
    pickDirectory: () => lifecycle.runSystemPicker(backupFilePicker.pickDirectory),
    pickFile: () => lifecycle.runSystemPicker(backupFilePicker.pickFile),
    openBackup: (file, options = {}) => openBackup(dependencies, file, options),

    async needsBackupPassword() {
      const { credentials } = await lockRepository.readLockConfig();
      if (credentials?.kind !== 'pattern') return false;
      return (await backupRepository.countEntries()).protectedCount > 0;
    },

    async saveBackup(directory, { password, ...taskOptions } = {}) {
      await sessionRegistry.flushSessions();
      const backupPassword =
        password === undefined
          ? null
          : await createCredentials(cryptography, { kind: 'password', value: password });
      try {
        const checkpoint = createCheckpoint(taskOptions);
        const summary = await saveBackup(dependencies, { directory, backupPassword, checkpoint });
        changes.notifyChange('journal');
        return summary;
      } finally {
        backupPassword?.key.bytes.fill(0);
      }
    },

    isReminderDue: async () =>
      isReminderDue(backupRepository, await settingsRepository.getSettings(), clock.getTime()),

    async dismissReminder() {
      await settingsRepository.updateSettings({ backupReminderDismissedAt: clock.getTime() });
      changes.notifyChange('journal');
    },
  };
}
