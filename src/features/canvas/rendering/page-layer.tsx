import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { PAGE_HEIGHT, PAGE_WIDTH } from '@/core/canvas/canvas-types';
import type { PageProjection } from '@/core/canvas/viewport';

/** In page units. */
export const PAGE_CORNER_RADIUS = 12;
const PAGE_CLIP = {
  rect: { x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT },
  rx: PAGE_CORNER_RADIUS,
  ry: PAGE_CORNER_RADIUS,
};

interface PageLayerProps {
  readonly projection: DerivedValue<PageProjection>;
  /** Skia elements, in page units. */
  readonly children: ReactNode;
}

/** A transparent surface over its parent. It redraws only when one of its own values changes. */
export function PageLayer({ projection, children }: PageLayerProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { scale, offsetX, offsetY } = projection.get();
    return [{ translateX: offsetX }, { translateY: offsetY }, { scale }];
  });
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Group transform={transform}>
          <Group clip={PAGE_CLIP}>{children}</Group>
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
