import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/card';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { RADII, SPACING } from '@/shared/theme/tokens';

export function EntryCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={84} height={10} />
      <Skeleton width="55%" height={16} />
      <View style={styles.excerpt}>
        <Skeleton height={12} />
        <Skeleton width="75%" height={12} />
      </View>
      <Skeleton width={72} height={20} radius={RADII.pill} />
    </Card>
  );
}

export function EntryListSkeleton({
  cardCount = 3,
}: {
  readonly cardCount?: number;
}): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <EntryCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { gap: SPACING.md },
  excerpt: { gap: SPACING.sm },
});
