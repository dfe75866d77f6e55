import { randomUUID } from 'node:crypto';

import { createStrokeElement } from '@/core/canvas/stroke-elements';

import { createTextPage, saveTestDraft, saveTestEntry } from '../../../test/support/builders';
import { createTestJournal } from '../../../test/support/test-journal';

function createMixedPage(photoId) {
  const textPage = createTextPage('Text');
  const stroke = [[10, 20] as const, [30, 40] as const];
  const elements = [
    ...textPage.elements,
    createStrokeElement(randomUUID(), [stroke], { color: '#1D2420', strokeWidth: 4 }),
    { id: randomUUID(), type: 'image', photoId, x: 1, y: 2, width: 30, height: 40, rotation: 5 },
  ];
  return { ...textPage, elements };
}

describe('the first draft of a saved entry', () => {
  it('has every element of an unchanged page', async () => {
    const { journal } = await createTestJournal();
    const pages = [createMixedPage(randomUUID())];
    const entryId = await saveTestEntry(journal, { pages });

    const draftId = await saveTestDraft(journal, { title: 'Changed' }, entryId);

    expect((await journal.entries.loadEntry(draftId)).content.pages).toEqual(pages);
  });

  it('copies an unchanged page from the stored rows of its source', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { pages: [createTextPage('in memory')] });
    const session = await journal.editor.openExistingEntry(entryId);
    await device.executeSql("UPDATE CanvasElement SET text = 'stored'");

    await session.saveAsDraft();

    const rows = await device.executeSql('SELECT text FROM CanvasElement');
    expect(rows).toEqual([{ text: 'stored' }, { text: 'stored' }]);
  });

  it('has its own elements on a changed page', async () => {
    const { journal } = await createTestJournal();
    const sourcePage = createTextPage('source');
    const entryId = await saveTestEntry(journal, { pages: [sourcePage] });
    const pages = [{ ...createTextPage('changed'), id: sourcePage.id }];

    const draftId = await saveTestDraft(journal, { pages }, entryId);

    expect((await journal.entries.loadEntry(draftId)).content.pages).toEqual(pages);
  });
});
