import type { Journal } from '@/core/journal';

import { createUnlockedJournal, TEST_SECRET } from '../support/builders';
import { nodeCrypto } from '../support/node-crypto';
import { launchJournal } from '../support/test-journal';

// Fake timers stop the device's clock, so that the remaining time can be compared exactly.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** A locked journal whose key derivation first awaits `hooks.beforeKeyDerivation`. */
async function createLockedJournal() {
  const hooks = { beforeKeyDerivation: (): unknown => undefined };
  const deriveKey: typeof nodeCrypto.deriveKey = async (password, salt) => {
    await hooks.beforeKeyDerivation();
    // The iteration count does not affect the back-off, and these tests derive about 80 keys.
    return nodeCrypto.deriveKey(password, salt, 1);
  };
  const { journal, device } = await createUnlockedJournal({
    overrides: { nativeCrypto: { ...nodeCrypto, deriveKey } },
  });
  journal.lock.lock();
  return { journal, device, hooks };
}

async function failAttempts(journal: Journal, attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    expect(await journal.lock.unlock('wrong password')).toBe('wrongSecret');
  }
}

function getBackoffSeconds(journal: Journal): number {
  return Math.ceil(journal.lock.getBackoffRemainingMs() / 1000);
}

test('the delay is 30 s after five failures and doubles up to 15 min', async () => {
  const { journal, device } = await createLockedJournal();
  const delaysInSeconds: number[] = [];

  for (let attemptIndex = 0; attemptIndex < 11; attemptIndex += 1) {
    await failAttempts(journal, 1);
    delaysInSeconds.push(getBackoffSeconds(journal));
    device.clock.advanceTime(journal.lock.getBackoffRemainingMs());
  }

  expect(delaysInSeconds).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900]);
});

test('the correct password is refused during the delay', async () => {
  const { journal, device } = await createLockedJournal();
  await failAttempts(journal, 5);
  device.clock.advanceTime(29_000);

  expect(await journal.lock.unlock(TEST_SECRET.value)).toBe('backoffActive');
  expect(journal.lock.getState().isUnlocked).toBe(false);
});

test('a refused attempt does not extend the delay', async () => {
  const { journal, device } = await createLockedJournal();
  await failAttempts(journal, 5);
  device.clock.advanceTime(10_000);

  await journal.lock.unlock('wrong password');

  expect(getBackoffSeconds(journal)).toBe(20);
});

test('a correct fifth attempt unlocks and starts no delay', async () => {
  const { journal } = await createLockedJournal();
  await failAttempts(journal, 4);

  expect(await journal.lock.unlock(TEST_SECRET.value)).toBe('unlocked');
  expect(getBackoffSeconds(journal)).toBe(0);
});

test('a success resets the failure count', async () => {
  const { journal } = await createLockedJournal();
  await failAttempts(journal, 4);
  await journal.lock.unlock(TEST_SECRET.value);

  await failAttempts(journal, 4);

  expect(getBackoffSeconds(journal)).toBe(0);
});

test('failures while the journal is unlocked count too', async () => {
  const { journal } = await createLockedJournal();
  await journal.lock.unlock(TEST_SECRET.value);

  await failAttempts(journal, 5);

  expect(getBackoffSeconds(journal)).toBe(30);
});

test('the delay survives a restart', async () => {
  const { journal, device } = await createLockedJournal();
  await failAttempts(journal, 5);
  device.clock.advanceTime(10_000);

  const restartedJournal = await launchJournal(device);

  expect(getBackoffSeconds(restartedJournal)).toBe(20);
});

test('an attempt counts even if the app is killed during key derivation', async () => {
  const { journal, device, hooks } = await createLockedJournal();
  await failAttempts(journal, 4);
  hooks.beforeKeyDerivation = () => device.terminateApp();

  await journal.lock.unlock('wrong password');

  expect(getBackoffSeconds(await launchJournal(device))).toBe(30);
});

test('a slow key derivation does not shorten the delay', async () => {
  const { journal, device, hooks } = await createLockedJournal();
  hooks.beforeKeyDerivation = () => device.clock.advanceTime(10_000);

  await failAttempts(journal, 5);

  expect(getBackoffSeconds(journal)).toBe(30);
});

test('after the clock moves back a year, the delay still ends in 30 s', async () => {
  const { journal, device } = await createLockedJournal();
  await failAttempts(journal, 5);

  device.clock.advanceTime(-365 * 24 * 3_600_000);

  expect(getBackoffSeconds(journal)).toBe(30);
  device.clock.advanceTime(30_000);
  expect(await journal.lock.unlock(TEST_SECRET.value)).toBe('unlocked');
});

test('a full disk does not prevent unlocking', async () => {
  const { journal, device } = await createLockedJournal();
  device.faults.isStorageFull = true;

  expect(await journal.lock.unlock(TEST_SECRET.value)).toBe('unlocked');
});

test('a full disk does not prevent the delay', async () => {
  const { journal, device } = await createLockedJournal();
  device.faults.isStorageFull = true;

  await failAttempts(journal, 5);

  expect(getBackoffSeconds(journal)).toBe(30);
});

test('an unlock that finishes after the app went to the background is discarded', async () => {
  const { journal, hooks } = await createLockedJournal();
  hooks.beforeKeyDerivation = () => {
    journal.lifecycle.handleAppStatus('background');
    journal.lifecycle.handleAppStatus('active');
  };

  expect(await journal.lock.unlock(TEST_SECRET.value)).toBe('interrupted');
  expect(journal.lock.getState().isUnlocked).toBe(false);
});
