import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findMostFrequentMood } from '@/core/calendar/mood-statistics';
import type { DatedMood } from '@/core/lists/entry-list-repository';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { MOOD_LABELS } from '@/shared/components/entry-labels';
import { Icon } from '@/shared/components/icon';
import { MoodIcon } from '@/shared/components/mood-icon';
import { Pressable } from '@/shared/components/pressable';
import { Skeleton, SkeletonGroup } from '@/shared/components/skeleton';
import { Text } from '@/shared/components/text';
import { formatCount } from '@/shared/format/numbers';
import { SPACING } from '@/shared/theme/tokens';

interface MonthSummaryRowProps {
  readonly year: number;
  readonly moodsQuery: UseQueryResult<DatedMood[]>;
}

export function MonthSummaryRow({ year, moodsQuery }: MonthSummaryRowProps): ReactElement {
  if (moodsQuery.isError) {
    return (
      <Card style={styles.card}>
        <Icon name="error" color="danger" />
        <Text style={styles.summary}>Couldn’t load this month</Text>
        <Button label="Retry" variant="text" onPress={() => void moodsQuery.refetch()} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      {moodsQuery.data ? (
        <MonthSummary datedMoods={moodsQuery.data} />
      ) : (
        <SkeletonGroup style={styles.summary}>
          <Skeleton width="80%" height={14} />
        </SkeletonGroup>
      )}
      <Pressable
        aria-label="Moods"
        onPress={() => router.navigate(`/moods?year=${year}`)}
        style={styles.link}
      >
        <Text variant="controlBold" color="accent">
          Moods
        </Text>
        <Icon name="chevron_right" size={20} color="accent" />
      </Pressable>
    </Card>
  );
}

function MonthSummary({ datedMoods }: { readonly datedMoods: readonly DatedMood[] }): ReactElement {
  const mood = findMostFrequentMood(datedMoods.map((datedMood) => datedMood.mood));
  const countText =
    datedMoods.length > 0
      ? formatCount(datedMoods.length, 'entry', 'entries')
      : 'Nothing this month';
  return (
    <>
      {mood ? <MoodIcon mood={mood} /> : <Icon name="calendar_month" color="textTertiary" />}
      <View style={styles.summary}>
        <Text>{mood ? `Mostly ${MOOD_LABELS[mood].toLowerCase()} · ${countText}` : countText}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 0,
    paddingHorizontal: SPACING.md,
  },
  summary: { flex: 1, paddingVertical: SPACING.sm },
  link: { flexDirection: 'row', alignItems: 'center' },
});
