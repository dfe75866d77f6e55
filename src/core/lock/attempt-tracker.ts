import type { Clock } from '../platform/system';
import type { AttemptState, LockRepository } from './lock-repository';

const FAILURES_BEFORE_BACKOFF = 5;
const FIRST_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 15 * 60_000;

function getBackoffDelayMs(failedAttempts: number): number {
  if (failedAttempts < FAILURES_BEFORE_BACKOFF) return 0;
  const doublingCount = failedAttempts - FAILURES_BEFORE_BACKOFF;
  return Math.min(FIRST_BACKOFF_MS * 2 ** doublingCount, MAX_BACKOFF_MS);
}

/** The one failure counter for every prompt. Its methods never reject. */
export interface AttemptTracker {
  getBackoffRemainingMs(): number;
  /** Counts an attempt as failed before it is checked, so that killing the app cannot evade it. */
  startAttempt(): Promise<void>;
  /** Starts the delay again, so that the time spent deriving the key does not shorten it. */
  confirmFailure(): Promise<void>;
  resetAttempts(): Promise<void>;
}

export function createAttemptTracker(
  lockRepository: LockRepository,
  clock: Clock,
  initialState: AttemptState,
): AttemptTracker {
  let state = initialState;

  async function setFailedAttempts(failedAttempts: number): Promise<void> {
    const delayMs = getBackoffDelayMs(failedAttempts);
    state = { failedAttempts, lockedUntil: delayMs > 0 ? clock.getTime() + delayMs : null };
    // A full disk must not prevent unlocking. The state in memory still enforces the back-off.
    await lockRepository.writeAttemptState(state).catch(() => undefined);
  }

  return {
    getBackoffRemainingMs() {
      const remainingMs = Math.max((state.lockedUntil ?? 0) - clock.getTime(), 0);
      const delayMs = getBackoffDelayMs(state.failedAttempts);
      if (remainingMs <= delayMs) return remainingMs;
      // The clock moved back. The delay starts again instead of lasting until the old time.
      void setFailedAttempts(state.failedAttempts);
      return delayMs;
    },
    startAttempt: () => setFailedAttempts(state.failedAttempts + 1),
    confirmFailure: () => setFailedAttempts(state.failedAttempts),
    resetAttempts: () => setFailedAttempts(0),
  };
}
