import type { ReactElement } from 'react';

import { EntryForm } from './form/entry-form';
import { LockGate } from './lock-gate';

export function EntryEditorScreen(): ReactElement {
  return (
    <LockGate>
      <EntryForm />
    </LockGate>
  );
}
