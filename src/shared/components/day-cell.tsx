import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDayOfMonth } from '@/core/calendar/year-month';
import type { Mood } from '@/core/entries/entry-types';
import type { LocalDate } from '@/core/local-date';

import { formatDate } from '../format/dates';
import { formatCount } from '../format/numbers';
import { useTheme } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Dot } from './dot';
import { Pressable } from './pressable';
import { Text } from './text';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 7;

interface DayCellProps {
  readonly date: LocalDate;
  /** One item per entry. Undefined in a grid without dots. */
  readonly moods: readonly (Mood | null)[] | undefined;
  readonly isInMonth: boolean;
  readonly isSelected: boolean;
  readonly isToday: boolean;
  readonly onSelect: (date: LocalDate) => void;
}

export function DayCell({
  date,
  moods,
  isInMonth,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors, moodColors } = useTheme();
  const isEmphasized = isSelected || isToday;
  const regularColor = isInMonth ? 'textPrimary' : 'textTertiary';
  const entryCountText = moods?.length ? `, ${formatCount(moods.length, 'entry', 'entries')}` : '';

  return (
    <Pressable
      aria-label={formatDate(date, 'full') + entryCountText}
      aria-selected={isSelected}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={() => onSelect(date)}
      style={[styles.cell, !isInMonth && styles.adjacentMonth, isSelected && styles.selected]}
    >
      <Text
        variant={isEmphasized ? 'cardTitle' : 'dayNumber'}
        color={isEmphasized ? 'accent' : regularColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
      {moods && (
        <View style={styles.dots}>
          {moods.slice(-MAX_DOT_COUNT).map((mood, index) => (
            <Dot key={index} size={DOT_SIZE} color={mood ? moodColors[mood] : colors.textPrimary} />
          ))}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center', gap: 3, paddingVertical: 8 },
  adjacentMonth: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.accentContainer },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
}));
