import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstDate, getYearMonth, shiftMonth, type YearMonth } from '@/core/calendar/year-month';
import type { LocalDate } from '@/core/local-date';

import { formatDate } from '../format/dates';
import { useToday } from '../hooks/use-today';
import { Sheet } from '../overlay/sheet';
import { SPACING } from '../theme/tokens';
import { Button } from './button';
import { Icon } from './icon';
import { MonthGrid } from './month-grid';
import { MonthPicker } from './month-picker';
import { Pressable } from './pressable';
import { StepButtons } from './step-buttons';
import { Text } from './text';

interface DatePickerProps {
  readonly date: LocalDate;
  readonly onSelect: (date: LocalDate) => void;
}

interface DatePickerSheetProps extends DatePickerProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function DatePickerSheet({
  isOpen,
  onClose,
  ...pickerProps
}: DatePickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Date" isTitleHidden>
      <DatePicker {...pickerProps} />
    </Sheet>
  );
}

function DatePicker({ date, onSelect }: DatePickerProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getYearMonth(date));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const monthName = formatDate(getFirstDate(month), 'monthYear');

  function selectMonth(selectedMonth: YearMonth): void {
    setMonth(selectedMonth);
    setIsChoosingMonth(false);
  }

  return (
    <>
      <View style={styles.header}>
        <Pressable
          aria-label={`${monthName}, choose month and year`}
          aria-expanded={isChoosingMonth}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          style={styles.monthButton}
        >
          <Text variant="sectionTitle" style={styles.monthName}>
            {monthName}
          </Text>
          <Icon name={isChoosingMonth ? 'expand_less' : 'expand_more'} />
        </Pressable>
        {!isChoosingMonth && (
          <StepButtons
            unit="month"
            onStep={(stepCount) => setMonth(shiftMonth(month, stepCount))}
          />
        )}
      </View>
      <View style={styles.body}>
        {isChoosingMonth ? (
          <MonthPicker month={month} onSelect={selectMonth} />
        ) : (
          <MonthGrid month={month} selectedDate={date} onSelectDate={onSelect} />
        )}
      </View>
      <Button label="Today" icon="today" variant="tonal" onPress={() => onSelect(today)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  monthButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  monthName: { flexShrink: 1 },
  // The height of a six-week month, so that the buttons do not move between months.
  body: { minHeight: 295 },
});
