import { BackupCancelledError } from '@/core/backup/backup-errors';
import type { TaskOptions } from '@/core/backup/backup-types';
import { runWithProgress } from '@/shared/feedback/feedback';
import type { DialogHeading } from '@/shared/overlay/dialog';

/** Shows progress and a Cancel button until `task` settles. Resolves to null if it is cancelled. */
export async function runCancellable<Result>(
  heading: DialogHeading,
  task: (options: TaskOptions) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  try {
    return await runWithProgress({ ...heading, onCancel: () => controller.abort() }, (onProgress) =>
      task({ signal: controller.signal, onProgress }),
    );
  } catch (error) {
    if (error instanceof BackupCancelledError) return null;
    throw error;
  }
}
