import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Pattern } from '@/core/lock/pattern';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

const POSITION_NAMES = [
  'top left',
  'top centre',
  'top right',
  'middle left',
  'centre',
  'middle right',
  'bottom left',
  'bottom centre',
  'bottom right',
];

interface PatternDotProps {
  readonly dotIndex: number;
  readonly cellSize: number;
  readonly visiblePattern: DerivedValue<Pattern>;
  /** The dot's state for a screen reader, which selects dots one at a time. */
  readonly isSelected: boolean;
  readonly isRejected: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function PatternDot(props: PatternDotProps): ReactElement {
  const { dotIndex, cellSize, visiblePattern, isSelected, isRejected, isDisabled, onPress } = props;
  const styles = useStyles();
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: visiblePattern.get().includes(dotIndex) ? 1 : 0,
  }));

  return (
    <Pressable
      role="checkbox"
      aria-label={`Dot ${dotIndex + 1}, ${POSITION_NAMES[dotIndex]}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.centered, { width: cellSize, height: cellSize }]}
    >
      <View style={[styles.centered, styles.ring]}>
        <View style={styles.center} />
        <Animated.View
          style={[
            styles.centered,
            styles.highlightRing,
            isRejected && styles.rejectedRing,
            highlightStyle,
          ]}
        >
          <View style={[styles.highlightCenter, isRejected && styles.rejectedCenter]} />
        </Animated.View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: 54, height: 54, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  center: { width: 12, height: 12, borderRadius: RADII.pill, backgroundColor: colors.textTertiary },
  highlightRing: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
  highlightCenter: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  rejectedRing: { backgroundColor: colors.dangerContainer },
  rejectedCenter: { backgroundColor: colors.danger },
}));
