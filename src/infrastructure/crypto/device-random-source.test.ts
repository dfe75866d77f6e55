import { deviceRandomSource } from './device-random-source';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

it('takes its bytes from getRandomValues, which is secure in development too', () => {
  expect(deviceRandomSource.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});
