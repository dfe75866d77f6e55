import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/card';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { RADII, SPACING } from '@/shared/theme/tokens';

const NAME_WIDTHS = [120, 90, 150];

export function CategoryListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={38} height={38} radius={RADII.image} />
            <Skeleton width={width} height={16} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
