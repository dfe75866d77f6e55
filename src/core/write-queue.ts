import type { KeyStore, LockKey } from './lock/key-store';
import { createTaskQueue } from './task-queue';

/**
 * Serializes every operation that changes the journal, so that writing files, committing and
 * deleting files never interleave with another operation. A task must not await another task.
 * It receives the current lock key or, if the journal has locked since, the key at enqueue time.
 */
export interface WriteQueue {
  enqueue<Result>(task: (key: LockKey | null) => Promise<Result>): Promise<Result>;
}

export function createWriteQueue(keyStore: KeyStore): WriteQueue {
  const queue = createTaskQueue();
  return {
    enqueue: (task) =>
      keyStore.runWithKey((keyAtEnqueue) =>
        // An earlier task may have changed the secret, which makes `keyAtEnqueue` obsolete.
        queue.enqueue(() => keyStore.runWithKey((currentKey) => task(currentKey ?? keyAtEnqueue))),
      ),
  };
}
