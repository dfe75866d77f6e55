import {
  Circle,
  Group,
  Path,
  Picture,
  type SkPicture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { ElementBox } from '@/core/canvas/canvas-types';
import { convertToRadians, getCenter } from '@/core/canvas/geometry';
import { formatActiveStroke } from '@/core/canvas/gestures/active-stroke';
import { ERASER_RADIUS } from '@/core/canvas/gestures/gesture-types';
import { convertStageToPage } from '@/core/canvas/viewport';
import { THEMES } from '@/shared/theme/colors';

import { PageLayer } from '../rendering/page-layer';
import { useEditorState } from '../state/editor-context';
import type { StageValues } from './stage-values';

/** Skia rejects empty path data. */
const EMPTY_PATH_DATA = 'M0 0';

function getBoxMapping(from: ElementBox, to: ElementBox): Transforms3d {
  'worklet';
  const [fromCenter, toCenter] = [getCenter(from), getCenter(to)];
  return [
    { translateX: toCenter[0] },
    { translateY: toCenter[1] },
    { rotate: convertToRadians(to.rotation - from.rotation) },
    { scale: to.width / from.width },
    { translateX: -fromCenter[0] },
    { translateY: -fromCenter[1] },
  ];
}

interface ActiveLayerProps {
  readonly values: StageValues;
  readonly selectionPicture: SharedValue<SkPicture>;
}

/** The only layer that redraws while a finger draws or drags. */
export function ActiveLayer({ values, selectionPicture }: ActiveLayerProps): ReactElement {
  const { gesture, selection, pendingPaths, projection, liveBox } = values;
  const pen = useEditorState((state) => state.pen);

  const selectionTransform = useDerivedValue(() => {
    const recordedBox = selection.get()?.recordedBox;
    const box = liveBox.get();
    return recordedBox && box ? getBoxMapping(recordedBox, box) : [];
  });
  const inkPathData = useDerivedValue(
    () => pendingPaths.get().join('') + formatActiveStroke(gesture.get().stroke) || EMPTY_PATH_DATA,
  );
  const eraserRadius = useDerivedValue(() =>
    gesture.get().mode === 'erase' ? ERASER_RADIUS / projection.get().scale : 0,
  );
  const eraserCenter = useDerivedValue(() => {
    const pointer = gesture.get().pointers[0] ?? { x: 0, y: 0 };
    const [x, y] = convertStageToPage([pointer.x, pointer.y], projection.get());
    return { x, y };
  });

  return (
    <PageLayer projection={projection}>
      <Group transform={selectionTransform}>
        <Picture picture={selectionPicture} />
      </Group>
      <Path
        path={inkPathData}
        color={pen.color}
        style="stroke"
        strokeWidth={pen.strokeWidth}
        strokeCap="round"
        strokeJoin="round"
      />
      <Circle c={eraserCenter} r={eraserRadius} color={THEMES.green.colors.scrim} />
    </PageLayer>
  );
}
