import { createPhone, restoreTestBackup, saveTestBackup } from '../support/backup-steps';
import { createTextPage, saveTestEntry, type TestEntryValues } from '../support/builders';

/** Passes `values` through the database, an archive and a second database. */
async function saveAndRestore(values: TestEntryValues) {
  const source = await createPhone();
  const entryId = await saveTestEntry(source.journal, values);
  const { journal } = await createPhone();
  await restoreTestBackup(journal, (await saveTestBackup(source.journal)).bytes);
  return (await journal.entries.loadEntry(entryId)).content;
}

test.each(['0001-01-01', '0999-12-31', '9999-12-31'])('the date %s is kept', async (entryDate) => {
  expect(await saveAndRestore({ entryDate })).toMatchObject({ entryDate });
});

test('floating-point coordinates are kept exactly', async () => {
  const page = createTextPage('Note');
  const box = { x: 0.1 + 0.2, y: Number.MIN_VALUE, width: 100 / 3, rotation: 360 - 2 ** -44 };
  const pages = [{ ...page, elements: [{ ...page.elements[0], ...box }] }];

  expect((await saveAndRestore({ pages })).pages).toEqual(pages);
});

test('tags that look like numbers or JSON stay text', async () => {
  const tags = ['007', '1e3', 'null', '"quoted"', '{"a":1}', 'back\\slash', '🌲'];

  expect((await saveAndRestore({ tags })).tags).toEqual(tags);
});

test('a records file with more rows than one SQL statement can bind is restored', async () => {
  const source = await createPhone();
  await saveTestEntry(source.journal, { title: 'a' });
  await source.device.executeSql(
    `WITH RECURSIVE Copy (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM Copy LIMIT 1900)
     INSERT INTO Entry (id, status, entryDate, isProtected, createdAt, updatedAt, title, excerpt,
       foldedTitleAndTags)
     SELECT printf('%08d-1111-4111-8111-111111111111', number), 'draft', '2027-01-10', 0, 0, 0, '', '', ''
     FROM Copy`,
  );
  const { journal } = await createPhone();

  await restoreTestBackup(journal, (await saveTestBackup(source.journal)).bytes);

  expect(await journal.lists.countDrafts()).toBe(1900);
});
