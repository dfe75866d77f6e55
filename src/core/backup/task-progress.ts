import { BackupCancelledError } from './backup-errors';
import type { TaskOptions } from './backup-types';

/** Reports the completed fraction, and throws BackupCancelledError once the task is aborted. */
export type Checkpoint = (completedFraction: number) => void;

/** Calls `onProgress` once per percent, so that 50,000 entries do not cause 50,000 renders. */
export function createCheckpoint({ signal, onProgress }: TaskOptions): Checkpoint {
  let reportedPercent = -1;
  return (completedFraction) => {
    if (signal?.aborted) throw new BackupCancelledError();
    const percent = Math.min(100, Math.floor(completedFraction * 100));
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress?.(percent / 100);
  };
}

/** Maps the progress of one phase onto the range from `start` to `end` of the whole task. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (completedFraction) => checkpoint(start + (end - start) * completedFraction);
}
