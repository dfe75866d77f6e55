import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/shared/components/list-row';

import { formatProtectedCounts, useProtectedCounts } from './protected-counts';
import { useLockState } from './use-lock-state';

const KIND_LABELS = { none: 'Not set up', password: 'Password', pattern: 'Pattern' } as const;

export function LockSettingsRow(): ReactElement {
  const { kind } = useLockState();
  const { data: counts } = useProtectedCounts();
  const countsText = counts === undefined ? null : formatProtectedCounts(counts);

  return (
    <ListRow
      icon="lock"
      title="Lock"
      subtitle={countsText === null ? KIND_LABELS[kind] : `${KIND_LABELS[kind]} · ${countsText}`}
      onPress={() => router.navigate('/lock')}
    />
  );
}
