import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/themed-styles';
import { RADII } from '../theme/tokens';
import { Pulse } from './pulse';

interface ProgressBarProps {
  /** From 0 to 1; null when the amount of work is unknown. */
  readonly fraction: number | null;
  /** The accessible name. */
  readonly label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <Pulse style={styles.fill} />
      ) : (
        <View style={[styles.fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
