import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftStatus } from '@/core/editor/editor-types';
import { formatLocalDate, type LocalDate } from '@/core/local-date';
import { Text } from '@/shared/components/text';
import { formatShortDate, formatTime } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/numbers';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { useToday } from '@/shared/hooks/use-today';
import { SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/shared/theme/typography';

import { useEditor } from '../editor-context';
import { countWords } from './word-count';

const WORD_COUNT_DEBOUNCE_MS = 300;

function formatSaveTime(savedAt: number, today: LocalDate): string {
  const savedDate = formatLocalDate(savedAt);
  return savedDate === today ? formatTime(savedAt) : formatShortDate(savedDate, today);
}

function formatDraftStatus(draftStatus: DraftStatus, today: LocalDate): string {
  switch (draftStatus.type) {
    case 'unchanged':
      return '';
    case 'pending':
      return 'Editing…';
    case 'saved':
      return `Draft saved ${formatSaveTime(draftStatus.savedAt, today)}`;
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
  const today = useToday();
  const draftStatus = useSessionState(session, (state) => state.draftStatus);
  const wordCount = useWordCount(body);
  return (
    <View style={styles.line}>
      <Text variant="hint" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {formatDraftStatus(draftStatus, today)}
      </Text>
      <Text variant="hint" color="textTertiary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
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
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});
