import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryCardSkeleton } from '@/features/entry-list/entry-list-skeleton';
import { AccentCard } from '@/shared/components/card';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { RADII, SPACING } from '@/shared/theme/tokens';

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <AccentCard style={styles.todayCard}>
        <Skeleton width={130} height={12} />
        <Skeleton width={180} height={24} />
        <Skeleton height={48} radius={RADII.control} />
      </AccentCard>
      <Skeleton width={72} height={20} style={styles.sectionTitle} />
      <EntryCardSkeleton />
      <EntryCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  todayCard: { gap: 17 },
  sectionTitle: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
