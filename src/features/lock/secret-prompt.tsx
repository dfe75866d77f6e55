import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SecretKind } from '@/core/lock/lock-types';
import { Pressable } from '@/shared/components/pressable';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { SPACING } from '@/shared/theme/tokens';

import { BackoffCountdown } from './backoff-countdown';
import { LockHeading } from './lock-heading';
import { PasswordPrompt } from './password-prompt';
import { PatternInput } from './pattern/pattern-input';
import type { UnlockRequest } from './unlock-request-store';
import { useBackoffSeconds } from './use-backoff-seconds';
import { useSecretCheck } from './use-secret-check';

const TITLES = {
  unlock: { password: 'Enter your password', pattern: 'Draw your pattern' },
  confirm: { password: 'Enter your current password', pattern: 'Draw your current pattern' },
} as const;

interface SecretPromptProps {
  readonly secretKind: SecretKind;
  readonly purpose: UnlockRequest['purpose'];
  readonly onAccepted: () => void;
  readonly onForgot: () => void;
}

/** Asks for the existing secret. An accepted secret unlocks the journal. */
export function SecretPrompt(props: SecretPromptProps): ReactElement {
  const { secretKind, purpose, onAccepted, onForgot } = props;
  const check = useSecretCheck();
  const backoffSeconds = useBackoffSeconds();
  // An attempt is stored before its check, so the back-off can start for a secret that is correct.
  const isBackoffShown = backoffSeconds > 0 && !check.isChecking;
  const errorMessage = isBackoffShown ? null : check.errorMessage;
  const isPattern = secretKind === 'pattern';
  // The password field announces its own error.
  useAnnouncement(isPattern ? errorMessage : null);

  async function submitSecret(value: string): Promise<boolean> {
    const isAccepted = await check.checkSecret({ kind: secretKind, value });
    if (isAccepted) onAccepted();
    return isAccepted;
  }

  const footer = (
    <View style={styles.footer}>
      {check.completedFraction === null ? (
        <Pressable disabled={check.isChecking} onPress={onForgot} style={styles.forgotLink}>
          <Text variant="hint" color="textSecondary" style={styles.forgotLabel}>
            {`Forgot your ${secretKind}?`}
          </Text>
        </Pressable>
      ) : (
        <ProgressBar fraction={check.completedFraction} label={`Checking your ${secretKind}`} />
      )}
    </View>
  );

  return (
    <View style={styles.prompt}>
      <LockHeading
        icon={isBackoffShown ? 'timer' : 'lock'}
        tone={isBackoffShown ? 'secondary' : 'accent'}
        title={isBackoffShown ? 'Too many attempts' : TITLES[purpose][secretKind]}
      >
        <View style={isPattern && styles.patternStatus}>
          {isBackoffShown && <BackoffCountdown remainingSeconds={backoffSeconds} />}
          {isPattern && check.isChecking && <Text color="textSecondary">Checking…</Text>}
          {isPattern && errorMessage !== null && (
            <Text role="alert" color="danger" align="center">
              {errorMessage}
            </Text>
          )}
        </View>
      </LockHeading>
      {isPattern ? (
        <PatternInput
          isDisabled={isBackoffShown}
          footer={footer}
          onDrawStart={check.clearError}
          onSubmit={submitSecret}
        />
      ) : (
        <>
          <PasswordPrompt
            submitLabel={purpose === 'unlock' ? 'Unlock' : 'Continue'}
            errorMessage={errorMessage}
            isChecking={check.isChecking}
            isDisabled={isBackoffShown}
            onEdit={check.clearError}
            onSubmit={submitSecret}
          />
          {footer}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs },
  // Reserves a line, so that a message does not move the grid under the finger.
  patternStatus: { minHeight: 22 },
  footer: { minHeight: 48, justifyContent: 'center' },
  forgotLink: { alignSelf: 'center', justifyContent: 'center', paddingHorizontal: SPACING.md },
  forgotLabel: { textDecorationLine: 'underline' },
});
