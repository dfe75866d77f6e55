import {
  createUnlockedJournal,
  openTestEditor,
  saveTestEntry,
  TEST_SECRET,
} from '../../../test/support/builders';
import { FAST_KDF_OPTIONS } from '../../../test/support/fast-kdf';
import { launchJournal } from '../../../test/support/test-journal';

const NEW_SECRET = { kind: 'password', value: 'battery staple' } as const;

/** An unlocked journal with one protected entry. `duringNextDerivation` runs inside the KDF. */
async function createProtectedJournal() {
  const { nativeCrypto } = FAST_KDF_OPTIONS.overrides;
  const pendingActions: (() => unknown)[] = [];
  async function deriveKey(password, salt, iterationCount) {
    await pendingActions.shift()?.();
    return nativeCrypto.deriveKey(password, salt, iterationCount);
  }
  const { journal, device } = await createUnlockedJournal({
    overrides: { nativeCrypto: { ...nativeCrypto, deriveKey } },
  });
  const entryId = await saveTestEntry(journal, { title: 'Secret', isProtected: true });
  const duringNextDerivation = (action: () => unknown) => pendingActions.push(action);
  return { journal, device, entryId, duringNextDerivation };
}

describe('changing the secret', () => {
  it('replaces the key of an unlock that happened meanwhile', async () => {
    const { journal, entryId, duringNextDerivation } = await createProtectedJournal();
    duringNextDerivation(async () => {
      journal.lock.lock();
      await journal.lock.unlock(TEST_SECRET.value);
    });

    await journal.lock.changeSecret(NEW_SECRET);

    expect((await journal.entries.loadEntry(entryId)).content.title).toBe('Secret');
  });

  it('stays locked when the journal locks during re-encryption', async () => {
    const { journal } = await createProtectedJournal();

    await journal.lock.changeSecret(NEW_SECRET, () => journal.lock.lock());

    expect(journal.lock.getState().isUnlocked).toBe(false);
  });

  it('gives the new key to a write that was queued behind it', async () => {
    const { journal, entryId } = await createProtectedJournal();
    let unprotecting: Promise<void> | undefined;

    await journal.lock.changeSecret(NEW_SECRET, () => {
      unprotecting ??= journal.entries.unprotectEntry(entryId);
    });
    await unprotecting;

    expect((await journal.entries.loadEntry(entryId)).isProtected).toBe(false);
  });

  it('discards the old key of an unlock that finishes after it', async () => {
    const { journal, entryId, duringNextDerivation } = await createProtectedJournal();
    duringNextDerivation(() => journal.lock.changeSecret(NEW_SECRET));

    await journal.lock.unlock(TEST_SECRET.value);

    expect((await journal.entries.loadEntry(entryId)).content.title).toBe('Secret');
  });
});

it('discards the key of an unlock that finishes after the lock was deleted', async () => {
  const { journal, duringNextDerivation } = await createProtectedJournal();
  duringNextDerivation(journal.lock.deleteAllProtectedEntries);

  await journal.lock.unlock(TEST_SECRET.value);

  expect(journal.lock.getState()).toEqual({ kind: 'none', isUnlocked: false });
});

it('stores a lock whose setup the background interrupted, and leaves it locked', async () => {
  const { journal, device, duringNextDerivation } = await createProtectedJournal();
  await journal.lock.removeLock();
  duringNextDerivation(journal.lock.lock);

  await journal.lock.setUpLock(NEW_SECRET);

  expect(journal.lock.getState()).toEqual({ kind: 'password', isUnlocked: false });
  expect(await (await launchJournal(device)).lock.unlock(NEW_SECRET.value)).toBe('unlocked');
});

it('shows a draft that is protected under a new lock after the old one was forgotten', async () => {
  const { journal } = await createProtectedJournal();
  const session = await openTestEditor(journal, { title: 'Still here' });
  journal.lock.lock();
  await journal.lock.deleteAllProtectedEntries();
  await journal.lock.setUpLock(NEW_SECRET);

  await session.setProtectOnSave(true);

  expect(session.getState().content?.title).toBe('Still here');
});
