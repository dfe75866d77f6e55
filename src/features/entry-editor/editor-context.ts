import { createContext } from 'react';

import type { EditorSession } from '@/core/editor/editor-types';
import { useRequiredContext } from '@/shared/contexts/required-context';

import type { PhotoImport } from './use-photo-import';

/** What the form and the canvas route share. It outlives both while the entry is locked. */
export interface Editor {
  readonly session: EditorSession;
  readonly photoImport: PhotoImport;
  readonly openCanvas: () => void;
  readonly closeCanvas: () => void;
  /** False when the editor opened on the photo picker or the canvas. */
  readonly startsOnForm: boolean;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}
