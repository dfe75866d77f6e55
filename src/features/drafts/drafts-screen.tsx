import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedEntryList } from '@/features/entry-list/paged-entry-list';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { SPACING } from '@/shared/theme/tokens';

import { DraftCard } from './draft-card';
import { useDraftList } from './draft-queries';
import { useDraftDeletion } from './use-draft-deletion';

export function DraftsScreen(): ReactElement {
  const list = useDraftList();
  const { hiddenDraftIds, requestDeletion } = useDraftDeletion();
  const rows = list.rows?.filter((row) => !hiddenDraftIds.includes(row.key));

  return (
    <Screen>
      <StackHeader title="Drafts" />
      <PagedEntryList
        list={{ ...list, rows }}
        header={<View style={styles.topSpacer} />}
        renderCard={(draft) => (
          <DraftCard draft={draft} onDelete={() => void requestDeletion(draft)} />
        )}
        emptyState={
          <EmptyState
            icon="edit_note"
            tone="secondary"
            title="No drafts"
            message="Leave an entry unfinished and it will wait for you here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: SPACING.lg },
});
