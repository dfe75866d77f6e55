import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntrySummary } from '@/core/lists/entry-list-repository';
import { formatLocalDate } from '@/core/local-date';
import { getCardText } from '@/features/entry-list/card-text';
import { EntryCard } from '@/features/entry-list/entry-card';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { formatShortDate, formatTime } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/use-today';
import { SPACING } from '@/shared/theme/tokens';

import { SwipeToDelete } from './swipe-to-delete';

interface DraftCardProps {
  readonly draft: EntrySummary;
  readonly onDelete: () => void;
}

export function DraftCard({ draft, onDelete }: DraftCardProps): ReactElement {
  const today = useToday();
  const editDate = formatLocalDate(draft.updatedAt);
  const editDay = editDate === today ? 'today' : formatShortDate(editDate, today);

  const footer = (
    <View style={styles.footer}>
      <Icon name="edit_note" size={20} color="onSecondaryContainer" />
      <View style={styles.notes}>
        <Text variant="hint" color="textTertiary">
          Edited {editDay} at {formatTime(draft.updatedAt)}
        </Text>
        {draft.sourceEntryId !== null && (
          <Text variant="hint" color="onSecondaryContainer">
            Changes to a saved entry
          </Text>
        )}
      </View>
      <IconButton
        icon="delete"
        label={`Delete draft: ${getCardText(draft).heading}`}
        onPress={onDelete}
      />
    </View>
  );

  // The key resets the swipe offset when the list recycles this card for another draft.
  return (
    <SwipeToDelete key={draft.id} onDelete={onDelete}>
      <EntryCard summary={draft} footer={footer} />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: 14,
    paddingEnd: SPACING.xs,
  },
  notes: { flex: 1, paddingVertical: SPACING.sm },
});
