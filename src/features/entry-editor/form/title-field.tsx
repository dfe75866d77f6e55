import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/shared/components/field-error';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';

import { BareInput } from './bare-input';

interface TitleFieldProps {
  readonly title: string;
  readonly error?: string;
  readonly autoFocus: boolean;
  readonly isReadOnly: boolean;
  readonly onChange: (title: string) => void;
  readonly onSubmit: () => void;
  readonly onFocus: () => void;
}

export function TitleField({
  title,
  error,
  autoFocus,
  isReadOnly,
  onChange,
  onSubmit,
  onFocus,
}: TitleFieldProps): ReactElement {
  return (
    <>
      <BareInput
        label="Title"
        placeholder="Title"
        variant="entryTitle"
        value={title}
        autoFocus={autoFocus}
        readOnly={isReadOnly}
        // A long title wraps, but it holds no line breaks.
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        // Renderers without `submitBehavior` submit a multiline input only with this prop.
        blurOnSubmit
        returnKeyType="next"
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        onSubmitEditing={onSubmit}
        onFocus={onFocus}
        style={styles.input}
      />
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
});
