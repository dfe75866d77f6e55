import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PEN_COLORS } from '@/shared/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/shared/theme/tokens';

import { useLayoutSize } from '../use-layout-size';
import { Swatch } from './swatch';

interface InkColorPickerProps {
  readonly color: string;
  readonly onColorChange: (color: string) => void;
}

/** Spaces the swatches so that the edge cuts one in half, which shows that the row scrolls. */
function getSwatchWidth(visibleWidth: number): number {
  const wholeSwatchCount = Math.floor(visibleWidth / MIN_TOUCH_SIZE - 0.5);
  const isScrolling = wholeSwatchCount > 0 && visibleWidth < PEN_COLORS.length * MIN_TOUCH_SIZE;
  return isScrolling ? visibleWidth / (wholeSwatchCount + 0.5) : MIN_TOUCH_SIZE;
}

/** Scrolls, because eight touch targets do not fit beside the other options on a phone. */
export function InkColorPicker({ color, onColorChange }: InkColorPickerProps): ReactElement {
  const [visibleSize, handleLayout] = useLayoutSize();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Colour"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.picker}
    >
      {PEN_COLORS.map(({ name, value }) => (
        <Swatch
          key={value}
          label={name}
          color={value}
          width={getSwatchWidth(visibleSize.width)}
          isSelected={value === color}
          onPress={() => onColorChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 1, borderRadius: RADII.pill },
});
