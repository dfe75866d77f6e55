import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/shared/theme/tokens';

import { BareInput } from './bare-input';

interface BodyFieldProps {
  readonly body: string;
  readonly isReadOnly: boolean;
  readonly onChange: (body: string) => void;
  readonly onFocus: () => void;
}

/** Grows with its text. The form scrolls, and keeps the caret above the keyboard. */
export function BodyField({ body, isReadOnly, onChange, onFocus }: BodyFieldProps): ReactElement {
  return (
    <BareInput
      label="Body"
      placeholder="What would you like to remember?"
      variant="body"
      value={body}
      readOnly={isReadOnly}
      multiline
      scrollEnabled={false}
      onChangeText={onChange}
      onFocus={onFocus}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140, marginVertical: SPACING.md, textAlignVertical: 'top' },
});
