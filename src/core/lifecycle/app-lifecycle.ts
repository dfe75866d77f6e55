import type { Clock } from '../platform/system';

const MAX_LOCK_DEFERRAL_MS = 60_000;

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Writes drafts when the app stops being active, and locks when it enters the background. */
  handleAppStatus(status: AppStatus): void;
  /** Wraps every call that opens a system picker or permission dialog. */
  runSystemPicker<Result>(openPicker: () => Promise<Result>): Promise<Result>;
}

interface AppLifecycleOptions {
  readonly clock: Clock;
  /** True on Android, which reports 'background' while the app's own picker is open. */
  readonly pickersReportBackground: boolean;
  /** Never rejects: each editor shows its own write failure. */
  flushDrafts(): Promise<void>;
  lock(): void;
}

export function createAppLifecycle(options: AppLifecycleOptions): AppLifecycle {
  const { clock, pickersReportBackground, flushDrafts, lock } = options;
  let openPickerCount = 0;
  let lockDeferredAt: number | null = null;

  // Android stops JavaScript timers in the background, so the deferral is checked by timestamp.
  function lockIfDeferralExpired(): void {
    if (lockDeferredAt === null) return;
    const elapsedMs = clock.getTime() - lockDeferredAt;
    if (elapsedMs < 0 || elapsedMs > MAX_LOCK_DEFERRAL_MS) lock();
  }

  return {
    handleAppStatus(status) {
      if (status === 'active') {
        lockIfDeferralExpired();
        lockDeferredAt = null;
        return;
      }
      if (status === 'background') {
        if (pickersReportBackground && openPickerCount > 0) lockDeferredAt ??= clock.getTime();
        else lock();
      }
      void flushDrafts();
    },

    async runSystemPicker(openPicker) {
      await flushDrafts();
      openPickerCount += 1;
      try {
        return await openPicker();
      } finally {
        openPickerCount -= 1;
        lockIfDeferralExpired();
      }
    },
  };
}
