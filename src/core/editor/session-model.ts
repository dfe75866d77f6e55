import { createStore } from 'zustand/vanilla';

import type { ChangeNotifier } from '../change-notifier';
import type { Entry } from '../entries/entry-types';
import type { LockKey } from '../lock/key-store';
import type { WriteQueue } from '../write-queue';
import { createAutosaveTimer } from './autosave-timer';
import type { DraftStatus, EditorState } from './editor-types';
import {
  createWorkingDraft,
  type EntryUpdate,
  type WorkingDraftDependencies,
} from './working-draft';

export interface SessionModelDependencies extends WorkingDraftDependencies {
  readonly writeQueue: WriteQueue;
  readonly changes: ChangeNotifier;
}

/** Keeps a working draft, its row and the state that screens read in step with each other. */
export interface SessionModel {
  getState(): EditorState;
  subscribe(listener: () => void): () => void;
  getEntry(): Entry;
  hasDraftRow(): boolean;
  hasUnsavedChanges(): boolean;
  /** Applies an edit in memory and schedules the autosave. */
  applyEdit(update: EntryUpdate): void;
  /** Runs `task` in the write queue, unless the session has closed by then. */
  enqueueWhileOpen<Result>(task: (key: LockKey | null) => Promise<Result>): Promise<Result | null>;
  /** Call inside the write queue, like `writeUnsavedChanges`. */
  writeDraft(key: LockKey | null, update?: EntryUpdate): Promise<void>;
  writeUnsavedChanges(key: LockKey | null): Promise<void>;
  suspend(): void;
  resume(): Promise<void>;
  terminate(): void;
}

const PENDING: DraftStatus = { type: 'pending' };

/** `isStored` is false when `initialDraft` is a new entry or a copy of its source. */
export function createSessionModel(
  dependencies: SessionModelDependencies,
  initialDraft: Entry,
  isStored: boolean,
): SessionModel {
  const { writeQueue, changes } = dependencies;
  const draft = createWorkingDraft(dependencies, initialDraft);
  const store = createStore<EditorState>(() => ({
    content: initialDraft.content,
    protectOnSave: initialDraft.protectOnSave,
    isEncrypted: initialDraft.isProtected,
    draftStatus: isStored
      ? { type: 'saved', savedAt: initialDraft.updatedAt }
      : { type: 'unchanged' },
    isClosed: false,
  }));
  let hasDraftRow = isStored;
  let isSuspended = false;
  let suspendCount = 0;

  // Background tasks have no caller to reject to; `writeDraft` records a failure in the state.
  const runInBackground = (task: (key: LockKey | null) => Promise<void>): void =>
    void enqueueWhileOpen(task).catch(() => undefined);
  const autosaveTimer = createAutosaveTimer(() => runInBackground(writeUnsavedChanges));

  function enqueueWhileOpen<Result>(
    task: (key: LockKey | null) => Promise<Result>,
  ): Promise<Result | null> {
    return writeQueue.enqueue(async (key) => (store.getState().isClosed ? null : task(key)));
  }

  function publishState(draftStatus = store.getState().draftStatus): void {
    if (store.getState().content === null && isSuspended) return store.setState({ draftStatus });
    const { content, protectOnSave, isProtected } = draft.getEntry();
    const visibleContent = isProtected && isSuspended ? null : content;
    store.setState({
      content: visibleContent,
      protectOnSave,
      isEncrypted: isProtected,
      draftStatus,
    });
  }

  async function writeDraft(key: LockKey | null, update?: EntryUpdate): Promise<void> {
    try {
      const savedAt = await draft.writeDraft(key, update);
      hasDraftRow = true;
      publishState(draft.hasUnsavedChanges() ? PENDING : { type: 'saved', savedAt });
      changes.notifyChange('drafts');
    } catch (error) {
      if (draft.hasUnsavedChanges()) publishState({ type: 'failed', error });
      throw error;
    }
  }

  async function writeUnsavedChanges(key: LockKey | null): Promise<void> {
    autosaveTimer.cancel();
    if (draft.hasUnsavedChanges()) await writeDraft(key);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getEntry: draft.getEntry,
    hasDraftRow: () => hasDraftRow,
    hasUnsavedChanges: draft.hasUnsavedChanges,
    enqueueWhileOpen,
    writeDraft,
    writeUnsavedChanges,

    applyEdit(update) {
      draft.applyUpdate(update);
      autosaveTimer.registerChange();
      // A failure stays visible until a write succeeds.
      const { draftStatus } = store.getState();
      publishState(draftStatus.type === 'failed' ? draftStatus : PENDING);
    },

    suspend() {
      isSuspended = true;
      suspendCount += 1;
      publishState();
      runInBackground(async (key) => {
        // Checked here, because an earlier task in the queue may be protecting the draft.
        if (store.getState().isEncrypted) await draft.encryptInMemory(key);
        await writeUnsavedChanges(key);
      });
    },

    async resume() {
      const suspendCountAtUnlock = suspendCount;
      await enqueueWhileOpen(async (key) => {
        await draft.decryptInMemory(key);
        isSuspended = suspendCount !== suspendCountAtUnlock;
        publishState();
      });
    },

    terminate() {
      autosaveTimer.cancel();
      store.setState({ isClosed: true });
    },
  };
}
