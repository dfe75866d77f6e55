import type { ReactElement } from 'react';

import type { CanvasElement } from '@/core/canvas/canvas-types';
import { SNAP_STEP_DEGREES } from '@/core/canvas/element-transform';
import { findLayerTargetIndex } from '@/core/canvas/layering';
import { IconButton } from '@/shared/components/icon-button';

import { tryEdit, useEditorState, useEditorStore } from '../state/editor-context';
import {
  deleteSelection,
  duplicateSelection,
  moveSelectionLayer,
  transformSelection,
} from '../state/element-actions';
import { startTextEdit } from '../state/text-actions';
import { OptionsBar } from './options-bar';

export function SelectionOptions({ element }: { readonly element: CanvasElement }): ReactElement {
  const store = useEditorStore();
  const page = useEditorState((state) => state.page);
  return (
    <OptionsBar label="Selection">
      {element.type === 'text' && (
        <IconButton icon="edit" label="Edit text" onPress={() => startTextEdit(store, element)} />
      )}
      <IconButton
        icon="flip_to_front"
        label="Bring forward"
        isDisabled={findLayerTargetIndex(page, element, 'forward') === null}
        onPress={() => moveSelectionLayer(store, 'forward')}
      />
      <IconButton
        icon="flip_to_back"
        label="Send backward"
        isDisabled={findLayerTargetIndex(page, element, 'backward') === null}
        onPress={() => moveSelectionLayer(store, 'backward')}
      />
      <IconButton
        icon="content_copy"
        label="Duplicate"
        onPress={() => tryEdit(() => duplicateSelection(store))}
      />
      <IconButton
        icon="rotate_right"
        label={`Rotate ${SNAP_STEP_DEGREES}°`}
        onPress={() => transformSelection(store, { rotationDegrees: SNAP_STEP_DEGREES })}
      />
      <IconButton
        icon="delete"
        label="Delete"
        color="danger"
        onPress={() => deleteSelection(store)}
      />
    </OptionsBar>
  );
}
