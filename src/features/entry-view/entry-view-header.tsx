import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Entry } from '@/core/entries/entry-types';
import { IconButton } from '@/shared/components/icon-button';
import { StackHeader } from '@/shared/components/stack-header';
import { ActionSheet } from '@/shared/overlay/action-sheet';

import { useEntryProtection } from './use-entry-protection';

interface EntryViewHeaderProps {
  readonly entry: Entry;
  readonly onDelete: () => void;
}

export function EntryViewHeader({ entry, onDelete }: EntryViewHeaderProps): ReactElement {
  const { protectEntry, unprotectEntry } = useEntryProtection(entry.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <StackHeader
        trailing={
          <>
            <IconButton
              icon="edit"
              label="Edit"
              onPress={() => router.navigate(`/editor/${entry.id}`)}
            />
            <IconButton icon="more_vert" label="More" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Entry options"
        actions={[
          entry.isProtected
            ? { label: 'Unprotect', icon: 'lock_open', onPress: unprotectEntry }
            : { label: 'Protect', icon: 'lock', onPress: protectEntry },
          { label: 'Delete', icon: 'delete', isDestructive: true, onPress: onDelete },
        ]}
      />
    </>
  );
}
