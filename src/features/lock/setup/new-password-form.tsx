import { useFormik, type FormikErrors } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { z } from 'zod';

import { LIMITS } from '@/core/limits';
import { newPasswordSchema } from '@/core/lock/secret-schemas';
import { Button } from '@/shared/components/button';
import { SPACING } from '@/shared/theme/tokens';

import { PasswordField } from '../password-field';

type NewPasswordValues = z.infer<typeof newPasswordSchema>;

interface NewPasswordFormProps {
  readonly submitLabel: string;
  readonly onSubmit: (password: string) => Promise<void>;
}

function validateValues(values: NewPasswordValues): FormikErrors<NewPasswordValues> {
  const { error } = newPasswordSchema.safeParse(values);
  if (error === undefined) return {};
  const { fieldErrors } = z.flattenError(error);
  return { password: fieldErrors.password?.[0], confirmation: fieldErrors.confirmation?.[0] };
}

export function NewPasswordForm({ submitLabel, onSubmit }: NewPasswordFormProps): ReactElement {
  const confirmationRef = useRef<TextInputInstance>(null);
  const form = useFormik<NewPasswordValues>({
    initialValues: { password: '', confirmation: '' },
    validate: validateValues,
    onSubmit: ({ password }) => onSubmit(password),
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <View style={styles.form}>
      <PasswordField
        label="Password"
        hint={`${LIMITS.minPasswordLength} to ${LIMITS.maxPasswordLength} characters. A few unrelated words work well.`}
        value={form.values.password}
        error={errors.password}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={form.handleChange('password')}
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        ref={confirmationRef}
        label="Confirm password"
        value={form.values.confirmation}
        error={errors.confirmation}
        enterKeyHint="done"
        onChangeText={form.handleChange('confirmation')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Button label={submitLabel} onPress={() => form.handleSubmit()} style={styles.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  submit: { marginTop: SPACING.xs },
});
