import type { StorageCleaner } from '../files/storage-cleaner';
import type { PhotoFiles } from '../photos/photo-files';
import { mergeContent } from './content-changes';
import type { PhotoImportTarget } from './photo-import';
import type { SessionModel } from './session-model';

export interface SessionPhotoDependencies {
  readonly photoFiles: PhotoFiles;
  readonly storageCleaner: StorageCleaner;
  createId(): string;
}

function waitUntilUnlockedOrClosed(model: SessionModel): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = model.subscribe(checkState);
    checkState();

    function checkState(): void {
      const { content, isClosed } = model.getState();
      if (content === null && !isClosed) return;
      unsubscribe();
      resolve();
    }
  });
}

/** Commits each photo with the draft, so an imported file is never left without a reference. */
export function createPhotoImportTarget(
  { photoFiles, storageCleaner, createId }: SessionPhotoDependencies,
  model: SessionModel,
): PhotoImportTarget {
  return {
    async waitForPhotoCount() {
      await waitUntilUnlockedOrClosed(model);
      const { content, isClosed } = model.getState();
      return isClosed || content === null ? null : content.photos.length;
    },

    async addPhoto({ bytes, format, width, height }) {
      await waitUntilUnlockedOrClosed(model);
      return model.enqueueWhileOpen(async (key) => {
        const properties = { id: createId(), format, width, height };
        const photo = await photoFiles.writePhoto(properties, bytes, model.getEntry().isProtected);
        try {
          await model.writeDraft(key, (entry) =>
            mergeContent(entry, { photos: [...entry.content.photos, photo] }),
          );
        } catch (error) {
          await storageCleaner.cleanUp([photo.fileName]);
          throw error;
        }
        return photo;
      });
    },
  };
}
