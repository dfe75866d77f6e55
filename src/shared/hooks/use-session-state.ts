import { useSyncExternalStore } from 'react';

import type { EditorSession, EditorState } from '@/core/editor/editor-types';

/** Renders again only when the selected value changes identity. */
export function useSessionState<Value>(
  session: EditorSession,
  selectValue: (state: EditorState) => Value,
): Value {
  return useSyncExternalStore(session.subscribe, () => selectValue(session.getState()));
}
