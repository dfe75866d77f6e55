import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MOODS, type Mood } from '@/core/entries/entry-types';
import { Card } from '@/shared/components/card';
import { MOOD_LABELS } from '@/shared/components/entry-labels';
import { MoodIcon } from '@/shared/components/mood-icon';
import { Text } from '@/shared/components/text';
import { formatCount, formatNumber } from '@/shared/format/numbers';
import { useTheme } from '@/shared/theme/theme-provider';
import { RADII, SPACING } from '@/shared/theme/tokens';
import { getMaxFontScale } from '@/shared/theme/typography';

const MOODS_DESCENDING = [...MOODS].reverse();
const BAR_HEIGHT = 10;
const LABEL_WIDTH = 50;
const COUNT_WIDTH = 36;

interface MoodCountsCardProps {
  readonly countByMood: Readonly<Record<Mood, number>>;
}

export function MoodCountsCard({ countByMood }: MoodCountsCardProps): ReactElement {
  const { colors, moodColors } = useTheme();
  // The bars share a baseline only if every label has the same width, at any text size.
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('control'));
  const maxCount = Math.max(1, ...Object.values(countByMood));

  return (
    <Card style={styles.card}>
      {MOODS_DESCENDING.map((mood) => {
        const count = countByMood[mood];
        const backgroundColor = count > 0 ? moodColors[mood] : colors.surfaceMuted;
        return (
          <View
            key={mood}
            accessible
            role="img"
            aria-label={`${MOOD_LABELS[mood]}, ${formatCount(count, 'entry', 'entries')}`}
            style={styles.row}
          >
            <MoodIcon mood={mood} />
            <Text style={{ minWidth: LABEL_WIDTH * fontScale }}>{MOOD_LABELS[mood]}</Text>
            <View style={styles.track}>
              <View
                style={[styles.bar, { width: `${(100 * count) / maxCount}%`, backgroundColor }]}
              />
            </View>
            <Text
              variant="meta"
              color="textTertiary"
              align="right"
              style={{ minWidth: COUNT_WIDTH * fontScale }}
            >
              {formatNumber(count)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
});
