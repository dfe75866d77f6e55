import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/card';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { SPACING } from '@/shared/theme/tokens';

const MONTH_COUNT = 12;
const BAR_WIDTHS = ['55%', '90%', '70%', '40%', '30%'] as const;

export function MoodsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Card style={styles.grid}>
        {Array.from({ length: MONTH_COUNT }, (_, index) => (
          <Skeleton key={index} height={16} />
        ))}
      </Card>
      <Card style={styles.counts}>
        {BAR_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={16} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  grid: { gap: SPACING.sm, paddingVertical: 16 },
  counts: { gap: SPACING.lg },
});
