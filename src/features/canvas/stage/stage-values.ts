import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { CanvasElement, ElementBox, Size } from '@/core/canvas/canvas-types';
import { transformBox } from '@/core/canvas/element-transform';
import { getBox } from '@/core/canvas/geometry';
import { IDLE_GESTURE, type GestureState } from '@/core/canvas/gestures/gesture-types';
import {
  FITTED_VIEWPORT,
  getPageProjection,
  type PageProjection,
  type Viewport,
} from '@/core/canvas/viewport';

export interface StageSelection {
  /** The box at which the element's picture was recorded. */
  readonly recordedBox: ElementBox;
  /** The box after the last finished gesture, which JavaScript may not have recorded yet. */
  readonly box: ElementBox;
}

export function createStageSelection(element: CanvasElement | null): StageSelection | null {
  const box = element && getBox(element);
  return box && { recordedBox: box, box };
}

/** Everything that changes while a finger moves. It lives on the UI thread, outside React. */
export interface StageValues {
  readonly gesture: SharedValue<GestureState>;
  readonly viewport: SharedValue<Viewport>;
  readonly selection: SharedValue<StageSelection | null>;
  /** Path data of finished strokes, shown until the page's picture includes them. */
  readonly pendingPaths: SharedValue<readonly string[]>;
  readonly projection: DerivedValue<PageProjection>;
  /** The selection's box under the current gesture. */
  readonly liveBox: DerivedValue<ElementBox | null>;
}

export function useStageValues(stageSize: Size): StageValues {
  const gesture = useSharedValue(IDLE_GESTURE);
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const selection = useSharedValue<StageSelection | null>(null);
  const pendingPaths = useSharedValue<readonly string[]>([]);
  const projection = useDerivedValue(() => getPageProjection(viewport.get(), stageSize));
  const liveBox = useDerivedValue(() => {
    const { transform } = gesture.get();
    const box = selection.get()?.box;
    return box === undefined ? null : transformBox(box, transform);
  });
  return { gesture, viewport, selection, pendingPaths, projection, liveBox };
}
