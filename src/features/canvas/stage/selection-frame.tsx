import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/core/canvas/canvas-types';
import {
  getHandlePosition,
  HANDLE_RADIUS,
  SELECTION_FRAME_MARGIN,
} from '@/core/canvas/gestures/selection-handle';
import { convertPageToStage } from '@/core/canvas/viewport';
import { Icon } from '@/shared/components/icon';
import { THEMES } from '@/shared/theme/colors';

import type { StageValues } from './stage-values';

// The frame lies on the paper, which is light in every theme.
const { accent, onAccent } = THEMES.green.colors;

interface SelectionFrameProps {
  readonly values: StageValues;
  readonly stageSize: Size;
}

export function SelectionFrame({ values, stageSize }: SelectionFrameProps): ReactElement {
  const { liveBox, projection } = values;

  const frameStyle = useAnimatedStyle(() => {
    const box = liveBox.get();
    if (box === null) return { opacity: 0 };
    const { scale } = projection.get();
    const [left, top] = convertPageToStage([box.x, box.y], projection.get());
    return {
      opacity: 1,
      width: box.width * scale + 2 * SELECTION_FRAME_MARGIN,
      height: box.height * scale + 2 * SELECTION_FRAME_MARGIN,
      transform: [{ translateX: left }, { translateY: top }, { rotate: `${box.rotation}deg` }],
    };
  });

  const handleStyle = useAnimatedStyle(() => {
    const box = liveBox.get();
    if (box === null) return { opacity: 0 };
    const [x, y] = getHandlePosition(box, projection.get(), stageSize);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View testID="selection-frame" style={[styles.frame, frameStyle]} />
      <Animated.View testID="selection-handle" style={[styles.handle, handleStyle]}>
        <Icon name="open_in_full" size={16} tint={onAccent} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -SELECTION_FRAME_MARGIN,
    top: -SELECTION_FRAME_MARGIN,
    borderWidth: 1.5,
    borderColor: accent,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    left: -HANDLE_RADIUS,
    top: -HANDLE_RADIUS,
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_RADIUS,
    borderWidth: 1.5,
    borderColor: onAccent,
    backgroundColor: accent,
    pointerEvents: 'none',
  },
});
