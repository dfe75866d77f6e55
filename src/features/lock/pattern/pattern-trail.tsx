import type { ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getDotCenter, PATTERN_GRID_SIZE, type GridPoint, type Pattern } from '@/core/lock/pattern';
import { useTheme } from '@/shared/theme/theme-provider';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PatternTrailProps {
  readonly cellSize: number;
  readonly visiblePattern: DerivedValue<Pattern>;
  readonly fingerPoint: SharedValue<GridPoint | null>;
  readonly isRejected: boolean;
}

// At module level, because React Compiler would move an inner callback out of an inline worklet.
function createPathData(pattern: Pattern, fingerPoint: GridPoint | null, cellSize: number): string {
  'worklet';
  if (pattern.length === 0) return 'M0,0';
  const points = pattern.map((dotIndex) => getDotCenter(dotIndex));
  if (fingerPoint !== null) points.push(fingerPoint);
  return `M${points.map(({ x, y }) => `${x * cellSize},${y * cellSize}`).join('L')}`;
}

/** The line through the selected dots and on to the finger. */
export function PatternTrail(props: PatternTrailProps): ReactElement {
  const { cellSize, visiblePattern, fingerPoint, isRejected } = props;
  const { colors } = useTheme();
  const gridSize = cellSize * PATTERN_GRID_SIZE;

  const pathProps = useAnimatedProps(() => ({
    d: createPathData(visiblePattern.get(), fingerPoint.get(), cellSize),
  }));

  return (
    <Svg width={gridSize} height={gridSize}>
      <AnimatedPath
        animatedProps={pathProps}
        fill="none"
        stroke={isRejected ? colors.danger : colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
