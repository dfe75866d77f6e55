import { moveItem } from '@/core/canvas/move-item';
import { isPhotoOnPages, removePhotoFromPages } from '@/core/canvas/page-photos';
import type { EditorSession } from '@/core/editor/editor-types';
import { confirmAction } from '@/shared/feedback/feedback';

export function movePhoto(session: EditorSession, photoId: string, toIndex: number): void {
  const photos = session.getState().content?.photos ?? [];
  const fromIndex = photos.findIndex((photo) => photo.id === photoId);
  if (fromIndex === -1 || fromIndex === toIndex) return;
  session.updateContent({ photos: moveItem(photos, fromIndex, toIndex) });
}

function confirmRemovalFromPages(): Promise<boolean> {
  return confirmAction({
    title: 'Remove this photo?',
    message: 'It is also on the canvas, and will be removed from there too.',
    confirmLabel: 'Remove',
    icon: 'delete',
    isDestructive: true,
  });
}

/** Asks first if the photo is on a canvas page. */
export async function removePhoto(session: EditorSession, photoId: string): Promise<void> {
  const isOnCanvas = isPhotoOnPages(session.getState().content?.pages ?? [], photoId);
  if (isOnCanvas && !(await confirmRemovalFromPages())) return;

  // Read after the question, because an import can add photos while it is open.
  const { content } = session.getState();
  if (content === null) return;
  session.updateContent({
    photos: content.photos.filter((photo) => photo.id !== photoId),
    pages: isOnCanvas ? removePhotoFromPages(content.pages, photoId) : content.pages,
  });
}
