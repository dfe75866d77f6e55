import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { PEN_COLORS } from '@/shared/theme/colors';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

import { Swatch } from './swatch';

interface InkColorPickerProps {
  readonly color: string;
  readonly onColorChange: (color: string) => void;
}

/** Scrolls, because eight touch targets do not fit beside the other options on a phone. */
export function InkColorPicker({ color, onColorChange }: InkColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Colour"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
    >
      {PEN_COLORS.map(({ name, value }) => (
        <Swatch
          key={value}
          label={name}
          color={value}
          isSelected={value === color}
          onPress={() => onColorChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(() => ({
  picker: { flexGrow: 0, flexShrink: 1, borderRadius: RADII.pill },
}));
