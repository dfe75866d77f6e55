import type { ReactElement } from 'react';

import { NewPasswordForm } from '@/features/lock/setup/new-password-form';
import { useProtectedScreen } from '@/features/lock/use-protected-screen';
import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/overlay/dialog';

interface NewPasswordDialogProps {
  readonly isOpen: boolean;
  /** Receives null when the user cancels. */
  readonly onClose: (password: string | null) => void;
}

/** A separate component, so that capture stays blocked until the exit transition has ended. */
function NewPasswordFields({ onClose }: Pick<NewPasswordDialogProps, 'onClose'>): ReactElement {
  useProtectedScreen(true);
  return (
    <>
      <NewPasswordForm submitLabel="Continue" onSubmit={async (password) => onClose(password)} />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
    </>
  );
}

export function NewPasswordDialog({ isOpen, onClose }: NewPasswordDialogProps): ReactElement {
  return (
    <Dialog
      isOpen={isOpen}
      onClose={() => onClose(null)}
      title="Set a backup password"
      message="A pattern is too weak for a file. You’ll need this to restore protected entries, and it can’t be recovered."
    >
      <NewPasswordFields onClose={onClose} />
    </Dialog>
  );
}
