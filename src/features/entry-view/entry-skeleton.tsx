import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/shared/components/screen';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { StackHeader } from '@/shared/components/stack-header';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

/** The whole screen while an entry loads, in Entry View and in the editor. */
export function EntrySkeleton(): ReactElement {
  return (
    <Screen background="surface">
      <StackHeader />
      <SkeletonGroup style={styles.group}>
        <Skeleton width="45%" height={12} />
        <Skeleton width="70%" height={30} />
        <Skeleton width="55%" height={20} style={styles.details} />
        <Skeleton height={16} />
        <Skeleton height={16} />
        <Skeleton width="60%" height={16} />
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { padding: SCREEN_PADDING, gap: SPACING.md },
  details: { marginBottom: SPACING.sm },
});
