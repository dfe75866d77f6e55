import { useState, type ReactElement } from 'react';

import type { OpenBackup } from '@/core/backup/backup-types';
import { getUserMessage } from '@/core/errors';
import { PasswordPrompt } from '@/features/lock/password-prompt';
import { useProtectedScreen } from '@/features/lock/use-protected-screen';
import { Button } from '@/shared/components/button';
import { ProgressBar } from '@/shared/components/progress-bar';
import { playHaptic } from '@/shared/haptics';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { Dialog } from '@/shared/overlay/dialog';

import { formatProtectedCount } from './backup-text';
import type { PasswordOutcome } from './restore-flow';

interface PasswordFieldsProps {
  readonly openBackup: OpenBackup;
  /** Receives null when the user cancels. */
  readonly onClose: (outcome: PasswordOutcome | null) => void;
}

function PasswordFields({ openBackup, onClose }: PasswordFieldsProps): ReactElement {
  useProtectedScreen(true);
  const { isRunning, runTask } = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const hasUnprotectedEntries =
    openBackup.entryCount + openBackup.draftCount > openBackup.protectedCount;

  async function checkPassword(password: string): Promise<void> {
    if (password === '') return setErrorMessage('Enter the backup’s password.');
    if (await openBackup.unlock(password, setProgressFraction)) return onClose('unlocked');
    playHaptic('error');
    setErrorMessage('That isn’t this backup’s password.');
  }

  function submitPassword(password: string): Promise<unknown> {
    return runTask(() => checkPassword(password)).catch((error: unknown) =>
      setErrorMessage(getUserMessage(error)),
    );
  }

  return (
    <>
      <PasswordPrompt
        submitLabel="Continue"
        errorMessage={errorMessage}
        isChecking={isRunning}
        isDisabled={false}
        onEdit={() => setErrorMessage(null)}
        onSubmit={submitPassword}
      />
      {isRunning && progressFraction !== null && (
        <ProgressBar fraction={progressFraction} label="Checking the password" />
      )}
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
      {hasUnprotectedEntries && (
        <Button
          label="Skip protected entries"
          variant="text"
          isDisabled={isRunning}
          onPress={() => onClose('skipped')}
        />
      )}
    </>
  );
}

export function BackupPasswordDialog({
  isOpen,
  ...fieldsProps
}: PasswordFieldsProps & { readonly isOpen: boolean }): ReactElement {
  const protectedCount = formatProtectedCount(fieldsProps.openBackup.protectedCount);
  return (
    <Dialog
      isOpen={isOpen}
      onClose={() => fieldsProps.onClose(null)}
      title="Backup password"
      message={`To restore ${protectedCount}, enter the lock password you had then, or the one you chose for this backup.`}
    >
      <PasswordFields {...fieldsProps} />
    </Dialog>
  );
}
