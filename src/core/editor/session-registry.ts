import type { LockKey } from '../lock/key-store';
import type { WriteQueue } from '../write-queue';
import type { EditorSession } from './editor-types';

/** The part of a session that other services use. */
export interface ManagedSession extends EditorSession {
  /** Whether `entryId` is this session's draft or its source. */
  isEditing(entryId: string): boolean;
  /** Hides protected content at once, then queues its encryption. Call before the key is cleared. */
  suspend(): void;
  /** Restores the content that `suspend` encrypted. */
  resume(): Promise<void>;
  /** Closes without writing. */
  terminate(): void;
}

type SessionPredicate = (session: ManagedSession) => boolean;

/** The editor sessions that are open. A session leaves the registry when it closes. */
export interface SessionRegistry {
  addSession(session: ManagedSession): void;
  /** Never rejects: each session reports a failed write in its own state. */
  flushSessions(): Promise<void>;
  suspendSessions(): void;
  resumeSessions(): Promise<void>;
  /** Closes the matching sessions, then runs `task` in the write queue while none of them is open. */
  enqueueWithSessionsClosed<Result>(
    predicate: SessionPredicate,
    task: (key: LockKey | null) => Promise<Result>,
  ): Promise<Result>;
  terminateSessions(predicate: SessionPredicate): void;
}

export function createSessionRegistry(writeQueue: WriteQueue): SessionRegistry {
  const sessions = new Set<ManagedSession>();
  const listSessions = (): ManagedSession[] => [...sessions];

  return {
    addSession(session) {
      sessions.add(session);
      session.subscribe(() => {
        if (session.getState().isClosed) sessions.delete(session);
      });
    },
    async flushSessions() {
      await Promise.allSettled(listSessions().map((session) => session.flushDraft()));
    },
    suspendSessions: () => sessions.forEach((session) => session.suspend()),
    async resumeSessions() {
      await Promise.allSettled(listSessions().map((session) => session.resume()));
    },
    async enqueueWithSessionsClosed(predicate, task) {
      // An earlier task in the queue may open a matching session, which is then closed in turn.
      for (;;) {
        for (const session of listSessions().filter(predicate)) await session.close();
        const outcome = await writeQueue.enqueue(async (key) =>
          listSessions().some(predicate) ? null : { result: await task(key) },
        );
        if (outcome) return outcome.result;
      }
    },
    terminateSessions(predicate) {
      for (const session of listSessions().filter(predicate)) session.terminate();
    },
  };
}
