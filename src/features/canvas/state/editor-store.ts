import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CanvasElement,
  CanvasPage,
  PaperBackground,
  Pen,
  Point,
  Size,
  TextElement,
} from '@/core/canvas/canvas-types';
import type { CanvasTool } from '@/core/canvas/gestures/gesture-types';
import { findElement } from '@/core/canvas/page-elements';
import { EMPTY_HISTORY, type PageHistory } from '@/core/canvas/page-history';
import { FITTED_VIEWPORT, type Viewport } from '@/core/canvas/viewport';
import type { EditorSession } from '@/core/editor/editor-types';
import { PEN_COLORS } from '@/shared/theme/colors';

export type TextStyle = Pick<TextElement, 'color' | 'fontSize'>;

export interface TextEdit {
  /** Its width is the width at which the text wraps. The page holds a copy that fits the text. */
  readonly element: TextElement;
  /** The top-left corner of the text input, which is upright whatever the element's rotation. */
  readonly origin: Point;
}

export interface CanvasEditorState {
  readonly pages: readonly CanvasPage[];
  /** The visible page; one of `pages`. */
  readonly page: CanvasPage;
  readonly historyByPageId: Readonly<Record<string, PageHistory>>;
  /** The visible page as it was before the unfinished edit, such as typing or erasing. */
  readonly pageBeforeEdit: CanvasPage | null;
  readonly tool: CanvasTool;
  readonly pen: Pen;
  readonly textStyle: TextStyle;
  readonly selectedElementId: string | null;
  readonly textEdit: TextEdit | null;
  /** The group that the next stroke may join, and when its last stroke ended. */
  readonly lastStroke: { readonly element: CanvasElement; readonly endTime: number } | null;
  readonly viewport: Viewport;
}

interface CanvasEditorDependencies {
  readonly session: Pick<EditorSession, 'getState' | 'updateContent'>;
  readonly createId: () => string;
  readonly measureText: (element: TextElement) => Size;
}

/** The `*-actions` modules change it. They throw InvalidInputError when an edit breaks a limit. */
export type EditorStore = StoreApi<CanvasEditorState> & CanvasEditorDependencies;

const DEFAULT_PEN: Pen = { color: PEN_COLORS[0].value, strokeWidth: 8 };
const DEFAULT_TEXT_SIZE = 64;

export function createEmptyPage(id: string, background: PaperBackground = 'cream'): CanvasPage {
  return { id, background, elements: [] };
}

/** An entry without pages gets an empty one, which reaches the session only with the first change. */
export function createEditorStore(dependencies: CanvasEditorDependencies): EditorStore {
  const storedPages = dependencies.session.getState().content?.pages ?? [];
  const page = storedPages[0] ?? createEmptyPage(dependencies.createId());
  const store = createStore<CanvasEditorState>(() => ({
    pages: storedPages.length > 0 ? storedPages : [page],
    page,
    historyByPageId: {},
    pageBeforeEdit: null,
    tool: page.elements.length > 0 ? 'select' : 'pen',
    pen: DEFAULT_PEN,
    textStyle: { color: DEFAULT_PEN.color, fontSize: DEFAULT_TEXT_SIZE },
    selectedElementId: null,
    textEdit: null,
    lastStroke: null,
    viewport: FITTED_VIEWPORT,
  }));
  return { ...store, ...dependencies };
}

export function getPageHistory(state: CanvasEditorState): PageHistory {
  return state.historyByPageId[state.page.id] ?? EMPTY_HISTORY;
}

export function getSelectedElement(state: CanvasEditorState): CanvasElement | null {
  return findElement(state.page, state.selectedElementId);
}
