import type { ChangeNotifier } from '../change-notifier';
import type { SessionRegistry } from '../editor/session-registry';
import { LockedError } from '../errors';
import { requireKey, type KeyStore } from '../lock/key-store';
import type { WriteQueue } from '../write-queue';
import { writeEntryProtection } from './entry-protection';
import type { EntryService } from './entry-service-types';
import type { EntryStore } from './entry-store';

interface EntryServiceDependencies {
  readonly entryStore: EntryStore;
  readonly keyStore: KeyStore;
  readonly writeQueue: WriteQueue;
  readonly sessionRegistry: SessionRegistry;
  readonly changes: ChangeNotifier;
}

export function createEntryService(dependencies: EntryServiceDependencies): EntryService {
  const { entryStore, keyStore, writeQueue, sessionRegistry, changes } = dependencies;

  async function setProtection(entryId: string, isProtected: boolean): Promise<void> {
    await sessionRegistry.enqueueWithSessionsClosed(
      (session) => session.isEditing(entryId),
      (key) => writeEntryProtection(entryStore, entryId, isProtected, key),
    );
    changes.notifyChange('journal');
  }

  return {
    async loadEntry(entryId) {
      const entry = await keyStore.runWithKey((key) => entryStore.readEntry(entryId, key));
      // The journal may have locked during decryption.
      if (entry.isProtected && !keyStore.hasKey()) throw new LockedError();
      return entry;
    },

    deleteEntry: (entryId) =>
      writeQueue.enqueue(async (key) => {
        const headers = await entryStore.readHeaders(entryId);
        if (headers.some((header) => header.isProtected)) requireKey(key);
        await entryStore.writeEntries({ deletedIds: [entryId] }, key);
        sessionRegistry.terminateSessions((session) => session.isEditing(entryId));
        changes.notifyChange(headers[0].status === 'draft' ? 'drafts' : 'journal');
      }),

    protectEntry: (entryId) => setProtection(entryId, true),
    unprotectEntry: (entryId) => setProtection(entryId, false),
  };
}
