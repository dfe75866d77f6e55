import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { PAGE_HEIGHT, PAGE_WIDTH } from '@/core/canvas/canvas-types';
import type { PageProjection } from '@/core/canvas/viewport';
import { createThemedStyles } from '@/shared/theme/themed-styles';

import { PAGE_CORNER_RADIUS } from '../rendering/page-layer';

interface PageShadowProps {
  readonly projection: DerivedValue<PageProjection>;
}

/** Marks the edge of the page, since pale paper is close to the screen's colour. */
export function PageShadow({ projection }: PageShadowProps): ReactElement {
  const styles = useStyles();
  const pageStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = projection.get();
    return {
      left: offsetX,
      top: offsetY,
      width: PAGE_WIDTH * scale,
      height: PAGE_HEIGHT * scale,
      borderRadius: PAGE_CORNER_RADIUS * scale,
    };
  });
  return <Animated.View style={[styles.shadow, pageStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The blur ends within the stage's padding, where it would otherwise be cut off.
  shadow: { position: 'absolute', boxShadow: `0px 1px 4px -2px ${colors.scrim}` },
}));
