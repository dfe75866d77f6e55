import { useEffect, useRef, useState } from 'react';

import { getUserMessage } from '@/core/errors';
import type { Secret } from '@/core/lock/lock-types';
import { secretSchema } from '@/core/lock/secret-schemas';
import { getValidationMessage } from '@/core/validation';
import { useJournal } from '@/shared/contexts/journal-context';
import { playHaptic } from '@/shared/haptics';

interface SecretCheck {
  readonly isChecking: boolean;
  /** Null unless the slow JavaScript key derivation is running. */
  readonly completedFraction: number | null;
  readonly errorMessage: string | null;
  /** Resolves to whether the secret was accepted. */
  checkSecret(secret: Secret): Promise<boolean>;
  clearError(): void;
}

/** An empty password or a slip of the finger on the grid does not count as a failed attempt. */
function getIncompleteSecretMessage(secret: Secret): string | null {
  if (secret.kind === 'pattern') return getValidationMessage(secretSchema, secret);
  return secret.value === '' ? 'Enter your password.' : null;
}

export function useSecretCheck(): SecretCheck {
  const { lock } = useJournal();
  const [isChecking, setIsChecking] = useState(false);
  const [completedFraction, setCompletedFraction] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isCheckPendingRef = useRef(false);

  // Closing the prompt during key derivation must not leave the journal to unlock unattended.
  useEffect(
    () => () => {
      if (isCheckPendingRef.current && !lock.getState().isUnlocked) lock.lock();
    },
    [lock],
  );

  function reportError(message: string): void {
    setErrorMessage(message);
    playHaptic('error');
  }

  async function attemptUnlock(secret: Secret): Promise<boolean> {
    try {
      const result = await lock.unlock(secret.value, setCompletedFraction);
      if (result === 'wrongSecret') reportError(`Wrong ${secret.kind}. Try again.`);
      return result === 'unlocked';
    } catch (error) {
      reportError(getUserMessage(error));
      return false;
    }
  }

  async function checkSecret(secret: Secret): Promise<boolean> {
    if (isCheckPendingRef.current) return false;
    const incompleteSecretMessage = getIncompleteSecretMessage(secret);
    if (incompleteSecretMessage !== null) {
      reportError(incompleteSecretMessage);
      return false;
    }

    isCheckPendingRef.current = true;
    setErrorMessage(null);
    setIsChecking(true);
    const isAccepted = await attemptUnlock(secret);
    isCheckPendingRef.current = false;
    setIsChecking(false);
    setCompletedFraction(null);
    return isAccepted;
  }

  const clearError = (): void => setErrorMessage(null);
  return { isChecking, completedFraction, errorMessage, checkSecret, clearError };
}
