import type { ReactElement } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { Pulse } from './pulse';

interface SkeletonProps {
  readonly width?: DimensionValue;
  readonly height: DimensionValue;
  readonly radius?: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = 6, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

/** Animates the skeletons inside it, and stands for all of them in the accessibility tree. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  return <Pulse accessible role="progressbar" aria-label="Loading" {...viewProps} />;
}
