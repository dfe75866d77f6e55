import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Entry } from '@/core/entries/entry-types';
import { LockedPlaceholder } from '@/features/lock/locked-placeholder';
import { useProtectedScreen } from '@/features/lock/use-protected-screen';
import { Screen } from '@/shared/components/screen';
import { navigateHome } from '@/shared/navigation';

import { EntryArticle } from './entry-article';
import { EntryLoadFailure } from './entry-load-failure';
import { EntrySkeleton } from './entry-skeleton';
import { EntryViewHeader } from './entry-view-header';
import { useDeleteEntry } from './use-delete-entry';
import { useEntry } from './use-entry';

export function EntryViewScreen(): ReactElement {
  const { id: entryId } = useLocalSearchParams<{ id: string }>();
  const { state, retry } = useEntry(entryId);
  const { isDeleting, deleteEntry } = useDeleteEntry(entryId);

  if (state.type === 'loading' || isDeleting) return <EntrySkeleton />;
  if (state.type === 'locked') return <LockedPlaceholder onCancel={navigateHome} />;
  if (state.type === 'failed') {
    return <EntryLoadFailure error={state.error} onRetry={retry} onDelete={deleteEntry} />;
  }
  if (state.entry.status === 'draft') return <Redirect href={`/editor/${entryId}`} />;
  return <SavedEntry entry={state.entry} onDelete={deleteEntry} />;
}

interface SavedEntryProps {
  readonly entry: Entry;
  readonly onDelete: () => void;
}

function SavedEntry({ entry, onDelete }: SavedEntryProps): ReactElement {
  useProtectedScreen(entry.isProtected);
  return (
    <Screen background="surface">
      <EntryViewHeader entry={entry} onDelete={onDelete} />
      <EntryArticle entry={entry} />
    </Screen>
  );
}
