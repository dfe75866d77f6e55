import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getFirstDate, getYear, shiftMonth, type YearMonth } from '@/core/calendar/year-month';
import { Icon } from '@/shared/components/icon';
import { MonthPicker } from '@/shared/components/month-picker';
import { Pressable } from '@/shared/components/pressable';
import { StepButtons } from '@/shared/components/step-buttons';
import { TabHeader } from '@/shared/components/tab-header';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/dates';
import { Sheet } from '@/shared/overlay/sheet';
import { SPACING } from '@/shared/theme/tokens';

interface CalendarHeaderProps {
  readonly month: YearMonth;
  readonly onSelectMonth: (month: YearMonth) => void;
}

export function CalendarHeader({ month, onSelectMonth }: CalendarHeaderProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstDate = getFirstDate(month);

  function selectMonth(selectedMonth: YearMonth): void {
    setIsPickerOpen(false);
    onSelectMonth(selectedMonth);
  }

  const monthButton = (
    <Pressable
      aria-label={`${formatDate(firstDate, 'monthYear')}, choose month and year`}
      onPress={() => setIsPickerOpen(true)}
      style={styles.monthButton}
    >
      <Text variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.monthName}>
        {formatDate(firstDate, 'month')}
      </Text>
      <Icon name="expand_more" />
    </Pressable>
  );

  return (
    <>
      <TabHeader
        overline={String(getYear(month))}
        title={monthButton}
        trailing={
          <StepButtons
            unit="month"
            onStep={(stepCount) => onSelectMonth(shiftMonth(month, stepCount))}
          />
        }
      />
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title="Go to month">
        <MonthPicker month={month} onSelect={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the title with the other tabs, whose titles are 38 pt high.
  monthButton: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -3,
  },
  monthName: { flexShrink: 1 },
});
