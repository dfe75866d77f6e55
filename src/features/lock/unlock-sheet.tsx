import { useEffect, type ReactElement } from 'react';

import { Sheet } from '@/shared/overlay/sheet';

import { SecretChallenge } from './secret-challenge';
import { resolveUnlockRequest, useUnlockRequestStore } from './unlock-request-store';

function cancelRequest(): void {
  resolveUnlockRequest(false);
}

export function UnlockSheet(): ReactElement {
  const request = useUnlockRequestStore((state) => state.request);
  const isOpen = useUnlockRequestStore((state) => state.resultListeners.length > 0);
  useEffect(() => cancelRequest, []);

  return (
    <Sheet isOpen={isOpen} onClose={cancelRequest} title="Unlock" isTitleHidden>
      {request !== null && (
        <SecretChallenge
          key={request.id}
          secretKind={request.secretKind}
          purpose={request.purpose}
          onAccepted={() => resolveUnlockRequest(true)}
          onLockReset={cancelRequest}
        />
      )}
    </Sheet>
  );
}
