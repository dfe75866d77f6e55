import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';

import { useAppStatus } from './use-app-status';
import { useUnlock } from './use-unlock';

interface LockedPlaceholderProps {
  /** Called when the user leaves without unlocking. */
  readonly onCancel: () => void;
}

/** Fills a screen in place of locked content, and opens the Unlock sheet when the user sees it. */
export function LockedPlaceholder({ onCancel }: LockedPlaceholderProps): ReactElement {
  const { requestUnlock } = useUnlock();
  const isFocused = useIsFocused();
  const isAppActive = useAppStatus() === 'active';
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let isCurrentRequest = true;
    void requestUnlock().then((isUnlocked) => {
      if (isCurrentRequest && !isUnlocked) handleCancel();
    });
    return () => {
      isCurrentRequest = false;
    };
  }, [isFocused, isAppActive, requestUnlock]);

  return (
    <Screen hasBottomInset>
      <StackHeader onBack={onCancel} hasBorder={false} />
      <EmptyState icon="lock" title="Protected entry" message="Unlock your journal to open it." />
    </Screen>
  );
}
