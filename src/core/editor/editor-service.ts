import { createEmptyContent } from '../entries/entry-content';
import type { Entry } from '../entries/entry-types';
import { LockedError } from '../errors';
import type { KeyStore } from '../lock/key-store';
import type { SettingsRepository } from '../settings/settings-types';
import { createEditorSession, type SessionDependencies } from './editor-session';
import type { EditorService, EditorSession } from './editor-types';
import type { ManagedSession, SessionRegistry } from './session-registry';

interface EditorServiceDependencies extends SessionDependencies {
  readonly sessionRegistry: SessionRegistry;
  readonly settingsRepository: SettingsRepository;
  readonly keyStore: KeyStore;
}

type DraftValues = Pick<Entry, 'sourceEntryId' | 'isProtected' | 'content'>;

export function createEditorService(dependencies: EditorServiceDependencies): EditorService {
  const { sessionRegistry, settingsRepository, entryStore, keyStore } = dependencies;

  function startSession(draft: Entry, isStored: boolean): EditorSession {
    const session = createEditorSession(dependencies, draft, isStored);
    sessionRegistry.addSession(session);
    return session;
  }

  function startUnstoredSession(values: DraftValues): EditorSession {
    const now = dependencies.clock.getTime();
    const metadata = { id: dependencies.createId(), createdAt: now, updatedAt: now };
    const protectOnSave = values.isProtected;
    return startSession({ ...values, ...metadata, status: 'draft', protectOnSave }, false);
  }

  return {
    async openNewEntry(entryDate) {
      const { defaultCategoryId } = await settingsRepository.getSettings();
      const content = createEmptyContent(entryDate, defaultCategoryId);
      return startUnstoredSession({ sourceEntryId: null, isProtected: false, content });
    },

    openExistingEntry(entryId) {
      // An entry has one draft, so it has one session.
      const isEditingEntry = (session: ManagedSession): boolean => session.isEditing(entryId);
      return sessionRegistry.enqueueWithSessionsClosed(isEditingEntry, async (key) => {
        const [header, draftHeader = header] = await entryStore.readHeaders(entryId);
        const entry = await entryStore.readEntry(draftHeader.id, key);
        // The journal may have locked during decryption.
        if (entry.isProtected && !keyStore.hasKey()) throw new LockedError();
        if (entry.status === 'draft') return startSession(entry, true);
        const { isProtected, content } = entry;
        return startUnstoredSession({ sourceEntryId: entry.id, isProtected, content });
      });
    },
  };
}
