import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryInput } from '@/core/categories/category-types';
import { getUserMessage } from '@/core/errors';
import { Button } from '@/shared/components/button';
import { TextField } from '@/shared/components/text-field';
import { SPACING } from '@/shared/theme/tokens';

import { ColorPicker } from './color-picker';

interface CategoryFormProps {
  readonly initialValues: CategoryInput;
  readonly submitLabel: string;
  /** A rejection is shown under the name field. */
  readonly onSubmit: (input: CategoryInput) => Promise<void>;
  readonly onCancel: () => void;
}

export function CategoryForm({
  initialValues,
  submitLabel,
  onSubmit,
  onCancel,
}: CategoryFormProps): ReactElement {
  const [name, setName] = useState(initialValues.name);
  const [color, setColor] = useState(initialValues.color);
  const submission = useMutation({ mutationFn: onSubmit });

  function changeName(text: string): void {
    setName(text);
    if (submission.isError) submission.reset();
  }

  function submitForm(): void {
    // After success the form stays mounted while its sheet animates out.
    if (submission.isPending || submission.isSuccess) return;
    submission.mutate({ name, color });
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={submission.error && getUserMessage(submission.error)}
        autoFocus={initialValues.name === ''}
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={submitForm}
      />
      <ColorPicker selectedColor={color} onSelect={setColor} />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
        <Button
          label={submitLabel}
          variant="primary"
          isBusy={submission.isPending}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
