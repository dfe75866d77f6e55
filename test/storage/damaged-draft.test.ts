import { createUnlockedJournal, saveTestDraft, saveTestEntry } from '../support/builders';
import { FAST_KDF_OPTIONS } from '../support/fast-kdf';

async function createEntryWithDamagedDraft() {
  const { journal, device } = await createUnlockedJournal(FAST_KDF_OPTIONS);
  const entryId = await saveTestEntry(journal, { title: 'Intact', isProtected: true });
  const draftId = await saveTestDraft(journal, { mood: 1 }, entryId);
  await device.executeSql('UPDATE Entry SET nonce = zeroblob(12) WHERE id = ?', [draftId]);
  return { journal, entryId, draftId };
}

test.each([
  ['Edit', (journal, entryId) => journal.editor.openExistingEntry(entryId)],
  ['Unprotect', (journal, entryId) => journal.entries.unprotectEntry(entryId)],
])('%s names the draft as the damaged part', async (_name, runAction) => {
  const { journal, entryId } = await createEntryWithDamagedDraft();

  await expect(runAction(journal, entryId)).rejects.toMatchObject({
    userMessage: expect.stringContaining('draft is damaged'),
  });
});

test('the entry can be edited after its damaged draft is deleted', async () => {
  const { journal, entryId, draftId } = await createEntryWithDamagedDraft();
  await journal.entries.deleteEntry(draftId);

  const session = await journal.editor.openExistingEntry(entryId);

  expect(session.getState().content.title).toBe('Intact');
});
