import { useState, type ReactNode } from 'react';

import type { SecretKind } from '@/core/lock/lock-types';

import { ForgottenSecretForm } from './forgotten-secret-form';
import { SecretPrompt } from './secret-prompt';
import type { UnlockRequest } from './unlock-request-store';
import { useAppStatus } from './use-app-status';
import { useProtectedScreen } from './use-protected-screen';

interface SecretChallengeProps {
  readonly secretKind: SecretKind;
  readonly purpose: UnlockRequest['purpose'];
  readonly onAccepted: () => void;
  /** The user forgot the secret and deleted the protected entries, so there is no lock any more. */
  readonly onLockReset: () => void;
}

/** The prompt for the existing secret, and the form behind its "Forgot" link. */
export function SecretChallenge(props: SecretChallengeProps): ReactNode {
  const { secretKind, purpose, onAccepted, onLockReset } = props;
  const [isForgotten, setIsForgotten] = useState(false);
  const appStatus = useAppStatus();
  useProtectedScreen(true);

  // Unmounting discards whatever was typed or drawn.
  if (appStatus === 'background') return null;

  if (isForgotten) {
    return (
      <ForgottenSecretForm
        secretKind={secretKind}
        onCancel={() => setIsForgotten(false)}
        onLockReset={onLockReset}
      />
    );
  }
  return (
    <SecretPrompt
      secretKind={secretKind}
      purpose={purpose}
      onAccepted={onAccepted}
      onForgot={() => setIsForgotten(true)}
    />
  );
}
