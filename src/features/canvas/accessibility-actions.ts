import type { ViewProps } from 'react-native';

import type { Size } from '@/core/canvas/canvas-types';
import { moveViewport, type Viewport } from '@/core/canvas/viewport';

export interface AccessibilityAction {
  readonly name: string;
  readonly label: string;
  readonly run: () => void;
}

export const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'right', x: 1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
] as const;

export function getAccessibilityActionProps(
  actions: readonly AccessibilityAction[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

/** Each action pans a zoomed page by half the stage. */
export function createPanActions(
  viewport: Viewport,
  stageSize: Size,
  onViewportChange: (viewport: Viewport) => void,
): AccessibilityAction[] {
  if (viewport.zoom === 1) return [];
  return DIRECTIONS.map(({ name, x, y }) => ({
    name: `pan-${name}`,
    label: `Scroll ${name}`,
    run: () => {
      const from = [(x * stageSize.width) / 2, (y * stageSize.height) / 2] as const;
      onViewportChange(moveViewport(viewport, stageSize, { from, to: [0, 0], zoomFactor: 1 }));
    },
  }));
}
