import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getYear } from '@/core/calendar/year-month';
import type { EntrySummary } from '@/core/lists/entry-list-repository';
import type { LocalDate } from '@/core/local-date';
import { getCardText } from '@/features/entry-list/card-text';
import { HighlightedText } from '@/features/entry-list/highlighted-text';
import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Overline, Text } from '@/shared/components/text';
import { formatCount, formatNumber } from '@/shared/format/numbers';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

interface OnThisDayCardProps {
  readonly today: LocalDate;
  readonly latestEntry: EntrySummary;
  readonly entryCount: number;
}

export function OnThisDayCard({
  today,
  latestEntry,
  entryCount,
}: OnThisDayCardProps): ReactElement {
  const styles = useStyles();
  const { heading } = getCardText(latestEntry);
  const yearCount = getYear(today) - getYear(latestEntry.entryDate);
  const age = `${formatCount(yearCount, 'year', 'years')} ago`;
  const details = entryCount > 1 ? `${age}, and ${formatNumber(entryCount - 1)} more` : age;

  return (
    <Pressable
      aria-label={`On this day: ${heading}, ${details}`}
      onPress={() => router.navigate('/on-this-day')}
      style={styles.card}
    >
      <Icon name="history" color="accent" />
      <View style={styles.texts}>
        <Overline>On this day</Overline>
        <HighlightedText text={heading} variant="cardTitle" numberOfLines={1} />
        <Text variant="hint" color="textSecondary">
          {details}
        </Text>
      </View>
      <Icon name="chevron_right" color="accent" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1 },
}));
