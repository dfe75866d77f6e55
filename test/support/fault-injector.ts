import { StorageFullError } from '@/core/errors';

/** 'error' fails one write step. 'kill' also fails every later call, until the next launch. */
export type FaultKind = 'error' | 'kill';

export type WriteStepKind = 'sql' | 'fileWrite' | 'fileDelete';

/** A write step is one SQL statement that is not a read, one file write or one file deletion. */
export class FaultInjector {
  /** While true, every write except a file deletion fails as it does on a full disk. */
  isStorageFull = false;
  /** While true, every write step fails with an I/O error. */
  areWritesFailing = false;
  isKilled = false;
  /** Whether the fault of the last `scheduleFault` call has occurred. */
  hasFaultOccurred = false;
  private scheduledFault: { remainingStepCount: number; kind: FaultKind } | null = null;

  /** Lets `stepIndex` write steps succeed and fails the next one. */
  scheduleFault(stepIndex: number, kind: FaultKind): void {
    this.scheduledFault = { remainingStepCount: stepIndex, kind };
    this.hasFaultOccurred = false;
  }

  clearFaults(): void {
    this.scheduledFault = null;
    this.isStorageFull = false;
    this.areWritesFailing = false;
  }

  checkWriteStep(stepKind: WriteStepKind): void {
    if (this.areWritesFailing) throw new Error('Injected fault: disk I/O error');
    if (this.isStorageFull && stepKind === 'fileWrite') throw new StorageFullError();
    if (this.isStorageFull && stepKind === 'sql') {
      throw new Error('Error code 13: database or disk is full');
    }
    if (!this.scheduledFault || this.scheduledFault.remainingStepCount-- > 0) return;
    this.isKilled = this.scheduledFault.kind === 'kill';
    this.scheduledFault = null;
    this.hasFaultOccurred = true;
    throw new Error(`Injected fault at a ${stepKind} step`);
  }
}
