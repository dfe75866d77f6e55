import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  getFirstDate,
  getYear,
  listMonthsOfYear,
  MAX_YEAR,
  MIN_YEAR,
  type YearMonth,
} from '@/core/calendar/year-month';

import { formatDate } from '../format/dates';
import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SPACING } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';

interface MonthPickerProps {
  readonly month: YearMonth;
  readonly onSelect: (month: YearMonth) => void;
}

export function MonthPicker({ month: selectedMonth, onSelect }: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const [year, setYear] = useState(getYear(selectedMonth));

  function shiftYear(yearCount: number): void {
    setYear(Math.min(MAX_YEAR, Math.max(MIN_YEAR, year + yearCount)));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.yearRow}>
        <IconButton
          icon="keyboard_double_arrow_left"
          label="Ten years earlier"
          onPress={() => shiftYear(-10)}
        />
        <IconButton
          icon="chevron_left"
          variant="outlined"
          label="Previous year"
          onPress={() => shiftYear(-1)}
        />
        <Text aria-live="polite" variant="headline" align="center" style={styles.year}>
          {year}
        </Text>
        <IconButton
          icon="chevron_right"
          variant="outlined"
          label="Next year"
          onPress={() => shiftYear(1)}
        />
        <IconButton
          icon="keyboard_double_arrow_right"
          label="Ten years later"
          onPress={() => shiftYear(10)}
        />
      </View>
      <View style={styles.months}>
        {listMonthsOfYear(year).map((month) => {
          const isSelected = month === selectedMonth;
          return (
            <Pressable
              key={month}
              aria-label={formatDate(getFirstDate(month), 'monthYear')}
              aria-selected={isSelected}
              onPress={() => onSelect(month)}
              style={[styles.month, isSelected && styles.selectedMonth]}
            >
              <Text
                variant={isSelected ? 'controlBold' : 'control'}
                color={isSelected ? 'onAccent' : 'textPrimary'}
              >
                {formatDate(getFirstDate(month), 'shortMonth')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: SPACING.md },
  yearRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  year: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
  },
  selectedMonth: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
