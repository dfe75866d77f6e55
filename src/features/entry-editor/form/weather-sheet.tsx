import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WEATHERS, type Weather } from '@/core/entries/entry-types';
import { Button } from '@/shared/components/button';
import { WEATHER_ICONS, WEATHER_LABELS } from '@/shared/components/entry-labels';
import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { Sheet } from '@/shared/overlay/sheet';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/shared/theme/typography';

interface WeatherSheetProps {
  readonly isOpen: boolean;
  readonly weather: Weather | null;
  readonly onSelect: (weather: Weather | null) => void;
  readonly onClose: () => void;
}

export function WeatherSheet({
  isOpen,
  weather,
  onSelect,
  onClose,
}: WeatherSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Weather">
      <View role="radiogroup" aria-label="Weather" style={styles.grid}>
        {WEATHERS.map((option) => {
          const isSelected = option === weather;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Pressable
              key={option}
              role="radio"
              aria-label={WEATHER_LABELS[option]}
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={WEATHER_ICONS[option]} size={30} color={color} />
              <Text color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {WEATHER_LABELS[option]}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {weather !== null && (
        <Button label="Clear weather" variant="text" onPress={() => onSelect(null)} />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
