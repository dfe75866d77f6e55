import type { ReactElement } from 'react';

import { useLockState } from '@/features/lock/use-lock-state';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';

const PROTECTED_ENTRY_NOTES = {
  none: 'They need a password. Only their dates and categories show.',
  password: 'They need your lock password. Only their dates and categories show.',
  pattern: 'They need a password you choose. Only their dates and categories show.',
} as const;

export function BackupFacts(): ReactElement {
  const { kind } = useLockState();
  return (
    <>
      <ListGroup title="What it holds">
        <ListRow
          icon="auto_stories"
          title="Your whole journal"
          subtitle="Entries, drafts, photos, canvas pages, categories, tags and settings."
        />
        <ListRow
          icon="description"
          title="A copy that needs no app"
          subtitle="Unpack it on a computer to read your entries as text, with their pictures."
        />
      </ListGroup>
      <ListGroup title="Who can read it">
        <ListRow
          icon="visibility"
          title="Anyone who has the file"
          subtitle="Unprotected entries aren’t encrypted, so keep it somewhere you trust."
        />
        <ListRow
          icon="lock"
          title="Except protected entries"
          subtitle={PROTECTED_ENTRY_NOTES[kind]}
        />
      </ListGroup>
    </>
  );
}
