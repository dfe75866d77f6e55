import fc from 'fast-check';

import { PAPER_BACKGROUNDS } from '@/core/canvas/canvas-types';
import { MOODS, WEATHERS } from '@/core/entries/entry-types';
import { parseTagInput } from '@/core/entries/tag-input';
import { APPEARANCES } from '@/core/settings/settings-types';
import { sanitizeText } from '@/core/text/text-input';

import {
  createPhone,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import { fillEditor, openTestEditor, TEST_SECRET } from '../support/builders';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 25 };
const BACKUP_PASSWORD = 'backup password';
const PATTERN = { kind: 'pattern', value: '0-4-8-5' } as const;

const createText = (maxLength: number) =>
  fc.string({ unit: 'binary', maxLength }).map(sanitizeText);
const coordinate = fc.integer({ min: 1, max: 9000 }).map((value) => value / 10);
const size = fc.integer({ min: 20, max: 3000 });
const box = { x: coordinate, y: coordinate, width: size, height: size, rotation: fc.nat(359) };
const color = fc.constant('#1D2420');

const element = fc.oneof(
  fc.record({ ...box, type: fc.constant('text'), text: createText(40), fontSize: size, color }),
  fc.record({ ...box, type: fc.constant('image') }),
  fc.record({
    ...box,
    type: fc.constant('stroke'),
    color,
    strokeWidth: fc.constantFrom(4, 8, 16),
    strokePoints: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 20 }),
    strokeStartIndexes: fc.constant([0]),
  }),
);

const entryValues = fc.record({
  title: createText(100),
  body: createText(300).map((text) => `${text}.`),
  entryDate: fc
    .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  mood: fc.constantFrom(null, ...MOODS),
  weather: fc.constantFrom(null, ...WEATHERS),
  tags: fc
    .array(createText(8), { maxLength: 4 })
    .map((names) => parseTagInput([], `${names},`).tags),
  categoryIndex: fc.nat(3),
  isProtected: fc.boolean(),
  // Lengths around 512 cross the block size of tar.
  photoContents: fc.array(fc.uint8Array({ minLength: 1, maxLength: 1100, size: 'max' }), {
    maxLength: 3,
  }),
  pages: fc.array(
    fc.record({
      background: fc.constantFrom(...PAPER_BACKGROUNDS),
      elements: fc.array(element, { maxLength: 4 }),
    }),
    { maxLength: 2 },
  ),
});

const journalValues = fc.record({
  secret: fc.constantFrom(TEST_SECRET, PATTERN),
  appearance: fc.constantFrom(...APPEARANCES),
  categoryNames: fc.subarray(['Travel', 'Été', '家族']),
  entries: fc.array(
    fc.record({
      saved: fc.option(entryValues, { freq: 4 }),
      draft: fc.option(entryValues, { freq: 2 }),
    }),
    { maxLength: 6 },
  ),
});

async function fillGeneratedValues(
  journal,
  session,
  categories,
  { categoryIndex, pages, ...values },
) {
  await fillEditor(journal, session, {
    ...values,
    categoryId: categories[categoryIndex]?.id ?? null,
  });
  const [photo] = session.getState().content.photos;
  const createElement = (it) => ({
    ...it,
    id: journal.createId(),
    ...(it.type === 'image' && { photoId: photo.id }),
  });
  session.updateContent({
    pages: pages.map(({ background, elements }) => ({
      id: journal.createId(),
      background,
      elements: elements.filter(({ type }) => type !== 'image' || photo).map(createElement),
    })),
  });
}

async function createGeneratedPhone({ secret, appearance, categoryNames, entries }) {
  const phone = await createPhone(secret);
  const { journal } = phone;
  const categories = [];
  for (const name of categoryNames) {
    categories.push(await journal.categories.createCategory({ name, color: '#5B7669' }));
  }
  await journal.settings.updateSettings({ appearance, defaultCategoryId: categories[0]?.id });
  for (const { saved, draft } of entries) {
    let session = await openTestEditor(journal);
    if (saved) {
      await fillGeneratedValues(journal, session, categories, saved);
      session = await journal.editor.openExistingEntry(await session.saveEntry());
    }
    if (draft) await fillGeneratedValues(journal, session, categories, draft);
    await session.close();
  }
  return phone;
}

/** Everything that a user can observe, with each photo's bytes in place of its file name. */
async function readJournal({ journal, device }) {
  const entries = [];
  for (const { id } of await device.executeSql('SELECT id FROM Entry ORDER BY id')) {
    const entry = await journal.entries.loadEntry(id);
    const photos = [];
    for (const photo of entry.content.photos) {
      const bytes = Buffer.from(await journal.photos.readPhotoBytes(photo)).toString('hex');
      photos.push({ ...photo, fileName: null, bytes });
    }
    entries.push({ ...entry, content: { ...entry.content, photos } });
  }
  const { appearance, defaultCategoryId } = await journal.settings.getSettings();
  return {
    entries,
    appearance,
    defaultCategoryId,
    categories: await journal.categories.listCategories(),
  };
}

async function createGeneratedBackup(values) {
  const source = await createGeneratedPhone(values);
  const backupPassword = values.secret === PATTERN ? BACKUP_PASSWORD : undefined;
  const { bytes, summary } = await saveTestBackup(source.journal, backupPassword);
  const password = summary.protectedCount > 0 ? (backupPassword ?? values.secret.value) : undefined;
  return { source, restoreInto: ({ journal }) => restoreTestBackup(journal, bytes, { password }) };
}

test('backup and restore reproduce any journal on a phone with another secret', async () => {
  const property = fc.asyncProperty(journalValues, async (values) => {
    const { source, restoreInto } = await createGeneratedBackup(values);
    const target = await createPhone({ kind: 'password', value: 'another secret' });

    await restoreInto(target);

    expect(await readJournal(target)).toEqual(await readJournal(source));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a second restore into any journal changes nothing', async () => {
  const property = fc.asyncProperty(journalValues, journalValues, async (values, targetValues) => {
    const { restoreInto } = await createGeneratedBackup(values);
    const target = await createGeneratedPhone(targetValues);
    await restoreInto(target);
    const expectedState = await readStoredState(target.device);

    await restoreInto(target);

    expect(await readStoredState(target.device)).toEqual(expectedState);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 8 });
});
