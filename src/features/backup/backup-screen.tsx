import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OpenBackup, RestoreSummary, SaveSummary } from '@/core/backup/backup-types';
import { useUnlock } from '@/features/lock/use-unlock';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { useJournal } from '@/shared/contexts/journal-context';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { SPACING } from '@/shared/theme/tokens';

import { BackupFacts } from './backup-facts';
import { BackupPasswordDialog } from './backup-password-dialog';
import { BackupStatusCard } from './backup-status-card';
import { NewPasswordDialog } from './new-password-dialog';
import { runRestoreFlow, type PasswordOutcome } from './restore-flow';
import { runSaveFlow } from './save-flow';
import { RestoreSummaryDialog, SaveSummaryDialog } from './summary-dialogs';
import { usePrompt } from './use-prompt';

export function BackupScreen(): ReactElement {
  const { backup, lock } = useJournal();
  const unlock = useUnlock();
  const { isRunning, runTask } = useExclusiveTask();
  const newPassword = usePrompt<null, string>();
  const backupPassword = usePrompt<OpenBackup, PasswordOutcome>();
  const saveSummary = usePrompt<SaveSummary, null>();
  const restoreSummary = usePrompt<RestoreSummary, null>();

  const saveBackup = (): Promise<void> =>
    runSaveFlow({
      backup,
      unlock,
      askForNewPassword: () => newPassword.open(null),
      showSummary: saveSummary.open,
    });

  const restoreBackup = (): Promise<void> =>
    runRestoreFlow({
      backup,
      lock,
      unlock,
      askForPassword: backupPassword.open,
      showSummary: restoreSummary.open,
    });

  return (
    <Screen>
      <StackHeader title="Backup" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <BackupStatusCard
          isBusy={isRunning}
          onSave={() => void runTask(saveBackup)}
          onRestore={() => void runTask(restoreBackup)}
        />
        <BackupFacts />
      </ScreenScrollView>
      <NewPasswordDialog isOpen={newPassword.isOpen} onClose={newPassword.close} />
      {backupPassword.request && (
        <BackupPasswordDialog
          isOpen={backupPassword.isOpen}
          openBackup={backupPassword.request}
          onClose={backupPassword.close}
        />
      )}
      {saveSummary.request && (
        <SaveSummaryDialog
          isOpen={saveSummary.isOpen}
          summary={saveSummary.request}
          onClose={() => saveSummary.close(null)}
        />
      )}
      {restoreSummary.request && (
        <RestoreSummaryDialog
          isOpen={restoreSummary.isOpen}
          summary={restoreSummary.request}
          onClose={() => restoreSummary.close(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, gap: SPACING.lg },
});
