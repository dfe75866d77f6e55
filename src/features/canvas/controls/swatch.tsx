import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/shared/components/pressable';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

interface SwatchProps {
  readonly label: string;
  readonly color: string;
  readonly width?: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function Swatch({ label, color, width, isSelected, onPress }: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, { width }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.fill, { backgroundColor: color }]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  selectedRing: { borderColor: colors.accent },
  fill: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: isDark ? colors.textTertiary : colors.accentBorder,
  },
}));
