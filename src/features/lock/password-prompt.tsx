import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { SPACING } from '@/shared/theme/tokens';

import { PasswordField } from './password-field';

interface PasswordPromptProps {
  readonly submitLabel: string;
  readonly errorMessage: string | null;
  readonly isChecking: boolean;
  readonly isDisabled: boolean;
  readonly onEdit: () => void;
  readonly onSubmit: (password: string) => Promise<unknown>;
}

export function PasswordPrompt(props: PasswordPromptProps): ReactElement {
  const { submitLabel, errorMessage, isChecking, isDisabled, onEdit, onSubmit } = props;
  const [password, setPassword] = useState('');

  function handleChangeText(text: string): void {
    // A read-only field would close the keyboard, which the user needs after a wrong password.
    if (isChecking) return;
    setPassword(text);
    onEdit();
  }

  async function submitPassword(): Promise<void> {
    if (isChecking || isDisabled) return;
    await onSubmit(password);
    setPassword('');
  }

  return (
    <View style={styles.form}>
      <PasswordField
        label="Password"
        value={password}
        error={errorMessage}
        autoFocus
        editable={!isDisabled}
        aria-disabled={isDisabled}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => void submitPassword()}
      />
      <Button
        label={submitLabel}
        isBusy={isChecking}
        isDisabled={isDisabled}
        onPress={() => void submitPassword()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, marginTop: SPACING.sm },
});
