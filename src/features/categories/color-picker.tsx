import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/icon';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { CATEGORY_COLORS } from '@/shared/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/shared/theme/tokens';

interface ColorPickerProps {
  readonly selectedColor: string;
  readonly onSelect: (color: string) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="hintBold" color="textSecondary">
        Colour
      </Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {CATEGORY_COLORS.map(({ name, value }) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === selectedColor}
            onPress={() => onSelect(value)}
            style={[styles.swatch, { backgroundColor: value }]}
          >
            {value === selectedColor && <Icon name="check" color="onMedia" />}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Four swatches to a row.
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
