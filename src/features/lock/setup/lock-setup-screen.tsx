import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Secret } from '@/core/lock/lock-types';
import { Screen } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { useJournal } from '@/shared/contexts/journal-context';
import { runWithProgress, showError, showToast } from '@/shared/feedback/feedback';
import { playHaptic } from '@/shared/haptics';
import { goBack } from '@/shared/navigation';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

import { notifyLockSetupClosed } from '../lock-setup-request';
import { SecretChallenge } from '../secret-challenge';
import { useLockListener } from '../use-lock-listener';
import { useLockState } from '../use-lock-state';
import { useProtectedScreen } from '../use-protected-screen';
import { NewSecretForm } from './new-secret-form';

/** Keeps the submit button above the keyboard together with the last field. */
const KEYBOARD_BOTTOM_OFFSET = 100;

const SET_UP_TEXTS = {
  title: 'Set up lock',
  submitLabel: 'Set lock',
  progress: { title: 'Setting your lock' },
  success: 'Lock set',
  failure: 'Couldn’t set the lock',
};

const CHANGE_TEXTS = {
  title: 'Change lock',
  submitLabel: 'Change lock',
  progress: { title: 'Changing your lock', message: 'Encrypting your protected entries again.' },
  success: 'Lock changed',
  failure: 'Couldn’t change the lock',
};

/** Sets the first secret, or replaces one. The route is linkable, so it asks for the old one itself. */
export function LockSetupScreen(): ReactElement {
  const { lock } = useJournal();
  const { kind } = useLockState();
  const [isChange, setIsChange] = useState(kind !== 'none');
  const [isOldSecretConfirmed, setIsOldSecretConfirmed] = useState(false);
  const isSavingRef = useRef(false);
  const texts = isChange ? CHANGE_TEXTS : SET_UP_TEXTS;

  useProtectedScreen(true);
  useLockListener(() => setIsOldSecretConfirmed(false));
  useEffect(() => notifyLockSetupClosed, []);

  async function saveSecret(secret: Secret): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    Keyboard.dismiss();
    const storeSecret = isChange ? lock.changeSecret : lock.setUpLock;
    try {
      await runWithProgress({ ...texts.progress, icon: 'lock' }, (onProgress) =>
        storeSecret(secret, onProgress),
      );
    } catch (error) {
      isSavingRef.current = false;
      await showError(texts.failure, error);
      return;
    }
    playHaptic('success');
    showToast(texts.success);
    goBack();
  }

  return (
    <Screen background="surface" hasBottomInset>
      <StackHeader title={texts.title} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isChange && !isOldSecretConfirmed && kind !== 'none' ? (
          <SecretChallenge
            secretKind={kind}
            purpose="confirm"
            onAccepted={() => setIsOldSecretConfirmed(true)}
            onLockReset={() => setIsChange(false)}
          />
        ) : (
          <NewSecretForm submitLabel={texts.submitLabel} onSubmit={saveSecret} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
