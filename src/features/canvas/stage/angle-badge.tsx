import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SNAP_STEP_DEGREES } from '@/core/canvas/element-transform';
import { Text } from '@/shared/components/text';
import { playHaptic } from '@/shared/haptics';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

import type { StageValues } from './stage-values';

function isSnapAngle(degrees: number): boolean {
  return degrees % SNAP_STEP_DEGREES === 0;
}

/** Shows the selection's angle while a gesture rotates it, with a haptic tick at each snap. */
export function AngleBadge({ values }: { readonly values: StageValues }): ReactElement | null {
  const styles = useStyles();
  const { gesture, liveBox } = values;
  const [degrees, setDegrees] = useState<number | null>(null);

  const showAngle = (nextDegrees: number | null, previousDegrees: number | null): void => {
    const hasSnapped = nextDegrees !== null && previousDegrees !== null && isSnapAngle(nextDegrees);
    if (hasSnapped) playHaptic('selection');
    setDegrees(nextDegrees);
  };

  useAnimatedReaction(
    () => {
      const box = liveBox.get();
      const isRotating = box !== null && gesture.get().transform.rotationDegrees !== 0;
      return isRotating ? Math.round(box.rotation) % 360 : null;
    },
    (nextDegrees, previousDegrees) => {
      if (nextDegrees !== previousDegrees) scheduleOnRN(showAngle, nextDegrees, previousDegrees);
    },
  );

  if (degrees === null) return null;
  const isSnapped = isSnapAngle(degrees);
  return (
    <View style={[styles.badge, isSnapped && styles.snapped]}>
      <Text variant="hintBold" color={isSnapped ? 'onAccent' : 'onInverseSurface'}>
        {`${degrees}°`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: SPACING.lg,
    alignSelf: 'center',
    alignItems: 'center',
    minWidth: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  snapped: { backgroundColor: colors.accent },
}));
