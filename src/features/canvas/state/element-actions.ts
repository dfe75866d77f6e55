import type { CanvasElement } from '@/core/canvas/canvas-types';
import {
  constrainBox,
  IDENTITY_TRANSFORM,
  transformElement,
  type ElementTransform,
} from '@/core/canvas/element-transform';
import type { CanvasTool } from '@/core/canvas/gestures/gesture-types';
import { moveLayer, type LayerDirection } from '@/core/canvas/layering';
import { removeElement, upsertElement } from '@/core/canvas/page-elements';
import type { Photo } from '@/core/entries/entry-types';

import { getSelectedElement, type EditorStore } from './editor-store';
import { applyEdit } from './history-actions';

/** In page units. */
const NEW_PHOTO_LONG_EDGE = 620;
const CASCADE_OFFSET = 40;
const MAX_CASCADE_STEP_COUNT = 6;

/** Only the Select tool has a selection. */
export function setTool(store: EditorStore, tool: CanvasTool): void {
  if (tool !== store.getState().tool) store.setState({ tool, selectedElementId: null });
}

export function selectElement(store: EditorStore, elementId: string | null): void {
  store.setState({ tool: 'select', selectedElementId: elementId });
}

function addAndSelect(store: EditorStore, element: CanvasElement): void {
  applyEdit(store, upsertElement(store.getState().page, element));
  selectElement(store, element.id);
}

/** Centres the photo in the visible area, offset from earlier photos so that none is hidden. */
export function addPhoto(store: EditorStore, photo: Photo): void {
  const { page, viewport } = store.getState();
  const scale = NEW_PHOTO_LONG_EDGE / viewport.zoom / Math.max(photo.width, photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const photoCount = page.elements.filter(({ type }) => type === 'image').length;
  const offset = ((photoCount % MAX_CASCADE_STEP_COUNT) * CASCADE_OFFSET) / viewport.zoom;
  const box = constrainBox({
    x: viewport.center[0] - width / 2 + offset,
    y: viewport.center[1] - height / 2 + offset,
    width,
    height,
    rotation: 0,
  });
  addAndSelect(store, { id: store.createId(), type: 'image', ...box, photoId: photo.id });
}

export function transformSelection(store: EditorStore, transform: Partial<ElementTransform>): void {
  const element = getSelectedElement(store.getState());
  if (element === null) return;
  const transformedElement = transformElement(element, { ...IDENTITY_TRANSFORM, ...transform });
  applyEdit(store, upsertElement(store.getState().page, transformedElement));
}

export function moveSelectionLayer(store: EditorStore, direction: LayerDirection): void {
  const element = getSelectedElement(store.getState());
  if (element !== null) applyEdit(store, moveLayer(store.getState().page, element, direction));
}

export function duplicateSelection(store: EditorStore): void {
  const element = getSelectedElement(store.getState());
  if (element === null) return;
  const offset = { ...IDENTITY_TRANSFORM, translateX: CASCADE_OFFSET, translateY: CASCADE_OFFSET };
  addAndSelect(store, { ...transformElement(element, offset), id: store.createId() });
}

export function deleteSelection(store: EditorStore): void {
  const { page, selectedElementId } = store.getState();
  if (selectedElementId === null) return;
  applyEdit(store, removeElement(page, selectedElementId));
  selectElement(store, null);
}
