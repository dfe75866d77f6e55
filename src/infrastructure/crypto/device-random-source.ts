import { getRandomValues } from 'expo-crypto';

import type { RandomSource } from '@/core/platform/system';

// expo-crypto's own getRandomBytes() can fall back to Math.random() in development.
export const deviceRandomSource: RandomSource = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
