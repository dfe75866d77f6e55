import { useState } from 'react';

import type { EditorSession } from '@/core/editor/editor-types';
import { PHOTO_LIMIT_MESSAGE } from '@/core/entries/entry-schemas';
import type { Photo } from '@/core/entries/entry-types';
import { LIMITS } from '@/core/limits';
import type { PickedPhoto } from '@/core/platform/photo-import';
import { useJournal } from '@/shared/contexts/journal-context';
import { usePlatform } from '@/shared/contexts/platform-context';
import { showError, showMessage, showToast } from '@/shared/feedback/feedback';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';

import { describeImportProblems } from './photo-import-problems';

export const PHOTO_PERMISSION_HINT = 'Allow photo access in system settings to add pictures';

export interface PhotoImport {
  /** Null unless picked photos are being imported. */
  readonly progress: { readonly completedCount: number; readonly totalCount: number } | null;
  readonly isPermissionHintVisible: boolean;
  readonly hidePermissionHint: () => void;
  readonly openSettings: () => void;
  /** Opens the picker, reports any problem, and resolves to the photos that were added. */
  readonly addPhotos: () => Promise<readonly Photo[]>;
}

/** Call this in the layout: the screens unmount if the entry locks while the picker is open. */
export function usePhotoImport(session: EditorSession): PhotoImport {
  const { lifecycle } = useJournal();
  const { photoPicker, openSystemSettings } = usePlatform();
  const { runTask } = useExclusiveTask();
  const [progress, setProgress] = useState<PhotoImport['progress']>(null);
  const [isPermissionHintVisible, setIsPermissionHintVisible] = useState(false);

  async function importPhotos(pickedPhotos: readonly PickedPhoto[]): Promise<readonly Photo[]> {
    const totalCount = pickedPhotos.length;
    setProgress({ completedCount: 0, totalCount });
    const result = await session
      .importPhotos(pickedPhotos, (completedCount) => setProgress({ completedCount, totalCount }))
      .finally(() => setProgress(null));
    const problems = describeImportProblems(result, totalCount);
    if (problems) void showMessage({ ...problems, icon: 'broken_image', tone: 'danger' });
    return result.addedPhotos;
  }

  async function pickAndImportPhotos(): Promise<readonly Photo[]> {
    const maxCount = LIMITS.photosPerEntry - (session.getState().content?.photos.length ?? 0);
    if (maxCount === 0) {
      showToast(PHOTO_LIMIT_MESSAGE);
      return [];
    }
    const result = await lifecycle.runSystemPicker(() => photoPicker.pickPhotos(maxCount));
    setIsPermissionHintVisible(result.status === 'denied');
    return result.status === 'picked' ? importPhotos(result.photos) : [];
  }

  async function addPhotos(): Promise<readonly Photo[]> {
    const addedPhotos = await runTask(pickAndImportPhotos).catch((error: unknown) => {
      void showError('Couldn’t add photos', error);
      return null;
    });
    return addedPhotos ?? [];
  }

  function openSettings(): void {
    setIsPermissionHintVisible(false);
    openSystemSettings().catch((error: unknown) => showError('Couldn’t open settings', error));
  }

  return {
    progress,
    isPermissionHintVisible,
    hidePermissionHint: () => setIsPermissionHintVisible(false),
    openSettings,
    addPhotos,
  };
}
