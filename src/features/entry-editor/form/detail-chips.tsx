import { useState, type ReactElement } from 'react';

import type { EntryFields } from '@/core/entries/entry-types';
import { CategoryPickerSheet } from '@/features/categories/category-picker-sheet';
import { Chip } from '@/shared/components/chip';
import { ChipRow } from '@/shared/components/chip-row';
import { DatePickerSheet } from '@/shared/components/date-picker-sheet';
import { WEATHER_ICONS, WEATHER_LABELS } from '@/shared/components/entry-labels';
import { formatRelativeDate } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/use-today';
import { useCategories } from '@/shared/queries/category-queries';
import { useTheme } from '@/shared/theme/theme-provider';

import type { ChangeField } from './use-entry-form';
import { WeatherSheet } from './weather-sheet';

type DetailName = 'entryDate' | 'categoryId' | 'weather';

interface DetailChipsProps extends Pick<EntryFields, DetailName> {
  readonly onChange: ChangeField;
}

/** The date, the category and the weather. Each chip opens its sheet. */
export function DetailChips({
  entryDate,
  categoryId,
  weather,
  onChange,
}: DetailChipsProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const { data: categories } = useCategories();
  const [openSheetName, setOpenSheetName] = useState<DetailName | null>(null);
  const category = categories?.find(({ id }) => id === categoryId);
  const dateLabel = formatRelativeDate(entryDate, today);

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  const selectValue: ChangeField = (name, value) => {
    onChange(name, value);
    closeSheet();
  };

  return (
    <>
      <ChipRow>
        <Chip
          variant="outlined"
          icon="calendar_today"
          label={dateLabel}
          accessibleName={`Date: ${dateLabel}`}
          onPress={() => setOpenSheetName('entryDate')}
        />
        <Chip
          variant="outlined"
          icon={category ? undefined : 'folder_open'}
          dotColor={category?.color}
          label={category?.name ?? 'Category'}
          accessibleName={category ? `Category: ${category.name}` : 'Category'}
          onPress={() => setOpenSheetName('categoryId')}
        />
        <Chip
          variant="outlined"
          icon={WEATHER_ICONS[weather ?? 'cloudy']}
          iconTint={weather === null ? undefined : colors.onSecondaryContainer}
          label={weather === null ? 'Weather' : WEATHER_LABELS[weather]}
          accessibleName={weather === null ? 'Weather' : `Weather: ${WEATHER_LABELS[weather]}`}
          onPress={() => setOpenSheetName('weather')}
        />
      </ChipRow>
      <DatePickerSheet
        isOpen={openSheetName === 'entryDate'}
        date={entryDate}
        onSelect={(date) => selectValue('entryDate', date)}
        onClose={closeSheet}
      />
      <CategoryPickerSheet
        isOpen={openSheetName === 'categoryId'}
        selectedCategoryId={categoryId}
        onSelect={(selectedId) => selectValue('categoryId', selectedId)}
        onClose={closeSheet}
      />
      <WeatherSheet
        isOpen={openSheetName === 'weather'}
        weather={weather}
        onSelect={(selectedWeather) => selectValue('weather', selectedWeather)}
        onClose={closeSheet}
      />
    </>
  );
}
