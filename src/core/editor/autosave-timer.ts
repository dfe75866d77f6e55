const IDLE_DELAY_MS = 2000;
const MAX_DELAY_MS = 5000;

/** Fires 2 s after the last change, and at least every 5 s during continuous input. */
export interface AutosaveTimer {
  registerChange(): void;
  cancel(): void;
}

export function createAutosaveTimer(onTimeout: () => void): AutosaveTimer {
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(idleTimeout);
    clearTimeout(maxDelayTimeout);
    maxDelayTimeout = undefined;
  }

  function handleTimeout(): void {
    cancel();
    onTimeout();
  }

  return {
    cancel,
    registerChange() {
      clearTimeout(idleTimeout);
      idleTimeout = setTimeout(handleTimeout, IDLE_DELAY_MS);
      maxDelayTimeout ??= setTimeout(handleTimeout, MAX_DELAY_MS);
    },
  };
}
