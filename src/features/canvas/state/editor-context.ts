import { createContext } from 'react';
import { useStore } from 'zustand';

import { InvalidInputError } from '@/core/errors';
import { useRequiredContext } from '@/shared/contexts/required-context';
import { showToast } from '@/shared/feedback/feedback';

import type { CanvasEditorState, EditorStore } from './editor-store';

export const EditorStoreContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorStoreContext, 'EditorStoreContext');
}

export function useEditorState<Value>(selector: (state: CanvasEditorState) => Value): Value {
  return useStore(useEditorStore(), selector);
}

/** Runs `edit`, and shows the message of any limit that refuses it. Returns whether it ran through. */
export function tryEdit(edit: () => void): boolean {
  try {
    edit();
    return true;
  } catch (error) {
    if (!(error instanceof InvalidInputError)) throw error;
    showToast(error.userMessage);
    return false;
  }
}
