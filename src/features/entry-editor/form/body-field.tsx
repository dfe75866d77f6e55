import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { useSessionState } from '@/shared/hooks/use-session-state';
import { SPACING } from '@/shared/theme/tokens';

import { useEditor } from '../editor-context';
import { BareInput, type InputHandle } from './bare-input';

interface BodyFieldProps {
  readonly ref: Ref<InputHandle>;
  readonly body: string;
  readonly isReadOnly: boolean;
  readonly onChange: (body: string) => void;
  readonly onFocus: () => void;
}

/** Grows with its text. The form scrolls, and keeps the caret above the keyboard. */
export function BodyField({
  ref,
  body,
  isReadOnly,
  onChange,
  onFocus,
}: BodyFieldProps): ReactElement {
  const { session } = useEditor();
  const hasAttachments = useSessionState(
    session,
    ({ content }) => content !== null && content.photos.length + content.pages.length > 0,
  );
  return (
    <BareInput
      ref={ref}
      label="Body"
      placeholder="What would you like to remember?"
      variant="body"
      value={body}
      readOnly={isReadOnly}
      multiline
      scrollEnabled={false}
      onChangeText={onChange}
      onFocus={onFocus}
      style={[styles.input, !hasAttachments && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 112, marginVertical: SPACING.md, textAlignVertical: 'top' },
  // A tap anywhere on the empty sheet starts writing.
  fill: { flexGrow: 1 },
});
