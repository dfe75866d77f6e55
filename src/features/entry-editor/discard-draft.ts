import type { EditorSession } from '@/core/editor/editor-types';
import { showToast } from '@/shared/feedback/feedback';

/** Never rejects: the session closes even if the deletion fails, so the editor is left anyway. */
export async function discardDraft(session: EditorSession): Promise<void> {
  try {
    await session.discard();
  } catch {
    showToast('The draft couldn’t be deleted. It is still in Drafts.');
  }
}
