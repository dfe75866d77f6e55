import type { TestDeviceOptions } from './test-device';
import { nodeCrypto } from './node-crypto';

/** One PBKDF2 iteration, for tests that unlock hundreds of times and do not test the KDF. */
export const FAST_KDF_OPTIONS: TestDeviceOptions = {
  overrides: {
    nativeCrypto: {
      ...nodeCrypto,
      deriveKey: (password, salt) => nodeCrypto.deriveKey(password, salt, 1),
    },
  },
};
