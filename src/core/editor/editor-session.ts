import type { Entry } from '../entries/entry-types';
import { requireKey, type LockKey } from '../lock/key-store';
import { changesContent, mergeContent } from './content-changes';
import { importPickedPhotos, type PhotoImportDependencies } from './photo-import';
import { writeSavedEntry } from './saved-entry';
import { createSessionModel, type SessionModelDependencies } from './session-model';
import { createPhotoImportTarget, type SessionPhotoDependencies } from './session-photos';
import type { ManagedSession } from './session-registry';

export type SessionDependencies = SessionModelDependencies &
  SessionPhotoDependencies &
  PhotoImportDependencies;

/** `isStored` is false when `initialDraft` is a new entry or a copy of its source. */
export function createEditorSession(
  dependencies: SessionDependencies,
  initialDraft: Entry,
  isStored: boolean,
): ManagedSession {
  const { entryStore, changes, clock } = dependencies;
  const { id: draftId, sourceEntryId } = initialDraft;
  const model = createSessionModel(dependencies, initialDraft, isStored);
  const photoImportTarget = createPhotoImportTarget(dependencies, model);
  let savedEntryId: string | null = null;

  async function closeAfter(task: (key: LockKey | null) => Promise<void>): Promise<void> {
    await model.enqueueWhileOpen(async (key) => {
      await task(key);
      model.terminate();
    });
  }

  // Text that is typed during a write needs another one, since no autosave follows closing.
  async function writeRemainingChanges(key: LockKey | null): Promise<void> {
    while (model.hasUnsavedChanges()) await model.writeUnsavedChanges(key);
  }

  async function writeEntry(key: LockKey | null): Promise<void> {
    // Saving an untouched entry would only move it to the top of the recent entries.
    if (sourceEntryId && !model.hasDraftRow() && !model.hasUnsavedChanges()) {
      savedEntryId = sourceEntryId;
      return;
    }
    savedEntryId = await writeSavedEntry(entryStore, model.getEntry(), clock.getTime(), key);
    changes.notifyChange('journal');
  }

  return {
    sourceEntryId,
    getState: model.getState,
    subscribe: model.subscribe,
    suspend: model.suspend,
    resume: model.resume,
    terminate: model.terminate,
    isEditing: (entryId) => entryId === draftId || entryId === sourceEntryId,

    updateContent(contentChanges) {
      const { content, isClosed } = model.getState();
      if (isClosed || content === null || !changesContent(content, contentChanges)) return;
      model.applyEdit((entry) => mergeContent(entry, contentChanges));
    },

    async setProtectOnSave(protectOnSave) {
      await model.enqueueWhileOpen(async (key) => {
        if (model.getEntry().protectOnSave === protectOnSave) return;
        requireKey(key);
        // The draft stays encrypted when the toggle is turned off; that takes effect on Save.
        await model.writeDraft(key, (entry) => ({ ...entry, isProtected: true, protectOnSave }));
      });
    },

    importPhotos: (pickedPhotos, onProgress) =>
      importPickedPhotos(dependencies, photoImportTarget, pickedPhotos, onProgress),

    async flushDraft() {
      await model.enqueueWhileOpen(model.writeUnsavedChanges);
    },

    async saveEntry() {
      await closeAfter(writeEntry);
      if (savedEntryId === null) throw new Error(`The session of draft ${draftId} is closed`);
      return savedEntryId;
    },

    saveAsDraft: () =>
      closeAfter(async (key) => {
        await model.writeDraft(key);
        await writeRemainingChanges(key);
      }),

    close: () => closeAfter(writeRemainingChanges),

    async discard() {
      await model.enqueueWhileOpen(async (key) => {
        // Closing comes first: Discard is the way out of an editor that cannot write.
        model.terminate();
        const isLocked = model.getState().isEncrypted && key === null;
        if (!model.hasDraftRow() || isLocked) return;
        await entryStore.writeEntries({ deletedIds: [draftId] }, key);
        changes.notifyChange('drafts');
      });
    },
  };
}
