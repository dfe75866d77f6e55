import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { appendDotsOnSegment, type GridPoint, type Pattern } from '@/core/lock/pattern';
import { playHaptic } from '@/shared/haptics';

interface PatternStrokeOptions {
  readonly cellSize: number;
  readonly isEnabled: boolean;
  readonly onStart: () => void;
  /** Receives the dots of the stroke; none if the system cancelled it. */
  readonly onEnd: (pattern: Pattern) => void;
}

interface PatternStroke {
  readonly gesture: PanGesture;
  /** The dots of the current or latest stroke. */
  readonly strokePattern: SharedValue<Pattern>;
  /** Null while no finger is down. */
  readonly fingerPoint: SharedValue<GridPoint | null>;
}

/** Tracks one finger across the grid on the UI thread, with no React render per move. */
export function usePatternStroke(options: PatternStrokeOptions): PatternStroke {
  const { cellSize, isEnabled, onStart, onEnd } = options;
  const strokePattern = useSharedValue<Pattern>([]);
  const fingerPoint = useSharedValue<GridPoint | null>(null);

  function extendStroke(x: number, y: number): void {
    'worklet';
    const point = { x: x / cellSize, y: y / cellSize };
    const pattern = strokePattern.get();
    const extendedPattern = appendDotsOnSegment(pattern, fingerPoint.get() ?? point, point);
    fingerPoint.set(point);
    if (extendedPattern.length === pattern.length) return;
    strokePattern.set(extendedPattern);
    scheduleOnRN(playHaptic, 'selection');
  }

  const gesture = usePanGesture({
    testID: 'pattern-stroke',
    enabled: isEnabled,
    // Activating on the first movement keeps an enclosing scroll view from taking the touch.
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      strokePattern.set([]);
      scheduleOnRN(onStart);
      extendStroke(x, y);
    },
    onActivate: ({ x, y }) => extendStroke(x, y),
    onUpdate: ({ x, y }) => extendStroke(x, y),
    onDeactivate: ({ x, y, canceled }) => {
      if (canceled) strokePattern.set([]);
      else extendStroke(x, y);
    },
    onFinalize: () => {
      fingerPoint.set(null);
      scheduleOnRN(onEnd, strokePattern.get());
    },
  });

  return { gesture, strokePattern, fingerPoint };
}
