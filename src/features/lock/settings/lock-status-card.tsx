import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/button';
import { AccentCard } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Overline, Text } from '@/shared/components/text';
import { useJournal } from '@/shared/contexts/journal-context';
import { SPACING } from '@/shared/theme/tokens';

import { openLockSetup } from '../lock-setup-request';
import { formatProtectedCounts, useProtectedCounts } from '../protected-counts';
import { useLockState } from '../use-lock-state';

export function LockStatusCard(): ReactElement {
  const { lock } = useJournal();
  const { kind, isUnlocked } = useLockState();
  const { data: counts } = useProtectedCounts();

  if (kind === 'none') {
    return (
      <AccentCard style={styles.card}>
        <IconBadge icon="lock" size={52} />
        <Text role="heading" variant="headline">
          Keep some entries to yourself
        </Text>
        <Text color="textSecondary">
          Choose a password or a pattern, then turn on Protect in any entry.
        </Text>
        <Button label="Set up lock" onPress={() => void openLockSetup()} />
      </AccentCard>
    );
  }

  return (
    <AccentCard stripColor={isUnlocked ? 'secondary' : 'accent'} style={styles.card}>
      <View style={styles.statusRow}>
        <IconBadge
          icon={isUnlocked ? 'lock_open' : 'lock'}
          tone={isUnlocked ? 'secondary' : 'accent'}
          size={52}
        />
        <View style={styles.statusText}>
          <Overline>{`${kind} lock`}</Overline>
          <Text role="heading" variant="headline">
            {isUnlocked ? 'Unlocked' : 'Locked'}
          </Text>
        </View>
      </View>
      {counts !== undefined && (
        <Text color="textSecondary">
          {formatProtectedCounts(counts) ??
            'Nothing is protected yet. Turn on Protect in any entry.'}
        </Text>
      )}
      {isUnlocked && <Button label="Lock now" icon="lock" onPress={() => lock.lock()} />}
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusText: { flex: 1 },
});
