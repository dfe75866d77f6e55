import { Paths } from 'expo-file-system';

import { StorageFullError } from '@/core/errors';

/** File systems reserve blocks, so a write can fail while this many bytes are reported as free. */
const RESERVED_BYTE_COUNT = 1024 * 1024;

/**
 * Returns StorageFullError if the disk has no room for `byteCount` bytes, and `error` otherwise.
 * The Expo modules have no error code for a full disk.
 */
export function translateWriteError(error: unknown, byteCount: number): unknown {
  const isDiskFull = Paths.availableDiskSpace < byteCount + RESERVED_BYTE_COUNT;
  return isDiskFull ? new StorageFullError({ cause: error }) : error;
}
