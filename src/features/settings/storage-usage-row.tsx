import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StorageUsage } from '@/core/settings/settings-types';
import { Button } from '@/shared/components/button';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { Text } from '@/shared/components/text';
import { useJournal } from '@/shared/contexts/journal-context';
import { formatByteCount } from '@/shared/format/numbers';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

const BAR_HEIGHT = 8;

function StorageBreakdown({ photoByteCount, entryByteCount }: StorageUsage): ReactElement {
  const styles = useStyles();
  const parts = [
    { label: 'Photos', byteCount: photoByteCount, colorStyle: styles.photoColor },
    { label: 'Entries', byteCount: entryByteCount, colorStyle: styles.entryColor },
  ];
  const nonEmptyParts = parts.filter(({ byteCount }) => byteCount > 0);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {nonEmptyParts.map(({ label, byteCount, colorStyle }) => (
          <View key={label} style={[styles.segment, colorStyle, { flexGrow: byteCount }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, byteCount, colorStyle }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.dot, colorStyle]} />
            <Text variant="hint" color="textSecondary">
              {label} {formatByteCount(byteCount)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function StorageUsageRow(): ReactElement {
  const styles = useStyles();
  const { settings } = useJournal();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => settings.getStorageUsage(),
    // Measuring lists every file, so it runs each time the tab is shown and not on each save.
    enabled: isFocused,
    staleTime: 0,
  });
  const usage = query.data;

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="controlBold">Storage used</Text>
        {usage && (
          <Text variant="meta" color="textTertiary">
            {formatByteCount(usage.photoByteCount + usage.entryByteCount)}
          </Text>
        )}
      </View>
      {usage && <StorageBreakdown {...usage} />}
      {query.isPending && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={BAR_HEIGHT} />
          <Skeleton width={180} height={18} />
        </SkeletonGroup>
      )}
      {query.isError && (
        <View style={styles.heading}>
          <Text role="alert" variant="hint" color="danger">
            Couldn’t measure your storage.
          </Text>
          <Button label="Retry" variant="text" onPress={() => query.refetch()} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: SPACING.sm, padding: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  skeleton: { gap: SPACING.sm },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  segment: { flexBasis: BAR_HEIGHT },
  photoColor: { backgroundColor: colors.accent },
  entryColor: { backgroundColor: colors.secondary },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 7, height: 7, borderRadius: RADII.pill },
}));
