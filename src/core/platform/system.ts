export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface RandomSource {
  /** Cryptographically secure bytes; `byteCount` is at most 1024. */
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface ScreenCaptureGuard {
  /** Blocks or allows screenshots, recordings and the app switcher's snapshot. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
}
