import type { Clock } from '@/core/platform/system';

/** Runs with `Date.now()`, so it also follows Jest's fake timers, and can be moved. */
export class TestClock implements Clock {
  private offsetMs = 0;

  getTime = (): number => Date.now() + this.offsetMs;

  setTime(time: Date | number): void {
    this.offsetMs = Number(time) - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
