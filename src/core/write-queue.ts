import type { KeyStore, LockKey } from './lock/key-store';
import { createTaskQueue } from './task-queue';

/**
 * Serializes every operation that changes the journal, so that writing files, committing and
 * deleting files never interleave with another operation. A task receives the lock key as it was
 * when the task was enqueued, and must not await another task.
 */
export interface WriteQueue {
  enqueue<Result>(task: (key: LockKey | null) => Promise<Result>): Promise<Result>;
}

export function createWriteQueue(keyStore: KeyStore): WriteQueue {
  const queue = createTaskQueue();
  return { enqueue: (task) => keyStore.runWithKey((key) => queue.enqueue(() => task(key))) };
}
