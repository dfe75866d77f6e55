import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditorState } from '@/core/editor/editor-types';
import { Text } from '@/shared/components/text';
import { formatTime } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/numbers';
import { SPACING } from '@/shared/theme/tokens';

import { useEditor } from '../editor-context';
import { useSessionState } from '../use-session-state';
import { countWords } from './word-count';

const WORD_COUNT_DEBOUNCE_MS = 300;

function formatDraftStatus({ draftStatus }: EditorState): string {
  switch (draftStatus.type) {
    case 'unchanged':
      return '';
    case 'pending':
      return 'Editing…';
    case 'saved':
      return `Draft saved ${formatTime(draftStatus.savedAt)}`;
    case 'failed':
      return 'Draft not saved';
  }
}

/** Counts when typing pauses, because counting reads the whole body. */
function useWordCount(body: string): number {
  const [wordCount, setWordCount] = useState(() => countWords(body));
  useEffect(() => {
    const timeoutId = setTimeout(() => setWordCount(countWords(body)), WORD_COUNT_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [body]);
  return wordCount;
}

export function StatusLine({ body }: { readonly body: string }): ReactElement {
  const { session } = useEditor();
  const draftStatusText = useSessionState(session, formatDraftStatus);
  const wordCount = useWordCount(body);
  return (
    <View style={styles.line}>
      <Text variant="hint" color="textTertiary">
        {draftStatusText}
      </Text>
      <Text variant="hint" color="textTertiary">
        {formatCount(wordCount, 'word', 'words')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
});
