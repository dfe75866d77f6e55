import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_HEIGHT, PAGE_WIDTH, type CanvasElement, type Size } from '@/core/canvas/canvas-types';
import { SNAP_STEP_DEGREES, type ElementTransform } from '@/core/canvas/element-transform';
import { getPageProjection, type PageProjection } from '@/core/canvas/viewport';

import {
  createPanActions,
  DIRECTIONS,
  getAccessibilityActionProps,
  type AccessibilityAction,
} from '../accessibility-actions';
import { formatElementLabel } from '../canvas-labels';
import { useEditorState, useEditorStore } from '../state/editor-context';
import type { EditorStore } from '../state/editor-store';
import { selectElement, transformSelection } from '../state/element-actions';
import { startTextEdit } from '../state/text-actions';

const MOVE_STEP = 50;
const SCALE_STEP = 1.25;

function createElementActions(store: EditorStore, element: CanvasElement): AccessibilityAction[] {
  const select = (): void => selectElement(store, element.id);
  const createTransformer = (transform: Partial<ElementTransform>) => (): void => {
    select();
    transformSelection(store, transform);
  };
  const actions: AccessibilityAction[] = [
    { name: 'activate', label: 'Select', run: select },
    ...DIRECTIONS.map(({ name, x, y }) => ({
      name: `move-${name}`,
      label: `Move ${name}`,
      run: createTransformer({ translateX: x * MOVE_STEP, translateY: y * MOVE_STEP }),
    })),
    { name: 'enlarge', label: 'Make larger', run: createTransformer({ scale: SCALE_STEP }) },
    { name: 'shrink', label: 'Make smaller', run: createTransformer({ scale: 1 / SCALE_STEP }) },
    {
      name: 'rotate',
      label: `Rotate ${SNAP_STEP_DEGREES}°`,
      run: createTransformer({ rotationDegrees: SNAP_STEP_DEGREES }),
    },
  ];
  if (element.type !== 'text') return actions;
  return [
    ...actions,
    { name: 'edit', label: 'Edit text', run: () => startTextEdit(store, element) },
  ];
}

interface AccessibleElementProps extends PageProjection {
  readonly element: CanvasElement;
  readonly isSelected: boolean;
}

// Memoized, so that a new stroke renders one of these and not all 300.
const AccessibleElement = memo(function AccessibleElement(
  props: AccessibleElementProps,
): ReactElement {
  const { element, isSelected, scale, offsetX, offsetY } = props;
  const store = useEditorStore();
  const boxStyle = {
    left: offsetX + element.x * scale,
    top: offsetY + element.y * scale,
    width: element.width * scale,
    height: element.height * scale,
    transform: [{ rotate: `${element.rotation}deg` }],
  };
  return (
    <View
      accessible
      role="button"
      aria-label={formatElementLabel(element)}
      aria-selected={isSelected}
      onAccessibilityTap={() => selectElement(store, element.id)}
      {...getAccessibilityActionProps(createElementActions(store, element))}
      style={[styles.element, boxStyle]}
    />
  );
});

/** Invisible views over the page and its elements, since screen readers cannot see into Skia. */
export function AccessibleElements({ stageSize }: { readonly stageSize: Size }): ReactElement {
  const store = useEditorStore();
  const elements = useEditorState((state) => state.page.elements);
  const selectedElementId = useEditorState((state) => state.selectedElementId);
  const viewport = useEditorState((state) => state.viewport);
  const projection = getPageProjection(viewport, stageSize);
  const pageStyle = {
    left: projection.offsetX,
    top: projection.offsetY,
    width: PAGE_WIDTH * projection.scale,
    height: PAGE_HEIGHT * projection.scale,
  };
  const panActions = createPanActions(viewport, stageSize, (nextViewport) =>
    store.setState({ viewport: nextViewport }),
  );
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Canvas page"
        {...getAccessibilityActionProps(panActions)}
        style={[styles.page, pageStyle]}
      />
      {elements.map((element) => (
        <AccessibleElement
          key={element.id}
          element={element}
          isSelected={element.id === selectedElementId}
          {...projection}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute' },
  // The eraser can unmount an element's view, which must not be the target of the ongoing touch.
  element: { position: 'absolute', pointerEvents: 'none' },
});
