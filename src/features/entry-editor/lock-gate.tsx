import type { ReactNode } from 'react';

import { LockedPlaceholder } from '@/features/lock/locked-placeholder';
import { useLockState } from '@/features/lock/use-lock-state';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { navigateHome } from '@/shared/navigation';

import { useEditor } from './editor-context';

/** Unmounts `children` while the entry is locked, which drops every decrypted value they hold. */
export function LockGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { session } = useEditor();
  const { isUnlocked } = useLockState();
  const isLocked = useSessionState(
    session,
    ({ content, isEncrypted }) => content === null || (isEncrypted && !isUnlocked),
  );
  return isLocked ? <LockedPlaceholder onCancel={navigateHome} /> : children;
}
