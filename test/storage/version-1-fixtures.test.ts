// Every release must open these files as they are. They are never regenerated.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { restoreTestBackup } from '../support/backup-steps';
import { createUnlockedJournal } from '../support/builders';
import { createTestDevice } from '../support/test-device';
import { launchJournal, type TestJournal } from '../support/test-journal';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version-1');
const FIXTURE_PASSWORD = 'version one fixture';

function createExpectedPage(text: string) {
  const strokePoints = [
    [100, 900],
    [200, 800.5],
    [300, 900],
  ];
  return {
    background: 'cream',
    elements: [
      { type: 'text', text, fontSize: 48 },
      { type: 'image', x: 200, y: 300, width: 400, height: 300, rotation: 15 },
      { type: 'stroke', color: '#2F5D8C', strokeWidth: 8, strokePoints, strokeStartIndexes: [0] },
    ],
  };
}

const UNPROTECTED_ENTRY = {
  status: 'saved',
  isProtected: false,
  title: 'Up to the pass',
  body: 'We left before the bakery opened.',
  entryDate: '2027-01-09',
  mood: 5,
  weather: 'sunny',
  tags: ['hiking', 'été'],
  pages: [createExpectedPage('2,750 m')],
  photoChecksums: ['72107525c5d3879d2356f1d94b0adb2eeef4d2d207ed61319743f806c1e318a5'],
};

const PROTECTED_ENTRY = {
  status: 'saved',
  isProtected: true,
  title: 'A letter I won’t send',
  body: 'Only for me. 秘密',
  entryDate: '2027-01-10',
  mood: 2,
  weather: 'rainy',
  tags: ['family'],
  pages: [createExpectedPage('Dear you')],
  photoChecksums: ['6f1b9f64a2a2c192814b7ec5e329a38cdeb8cb7844c1ceb3305106e3a92c0ba2'],
};

const DRAFT = {
  ...UNPROTECTED_ENTRY,
  status: 'draft',
  body: 'We left before the bakery opened. Then',
};

const EXPECTED_JOURNAL = {
  entries: [UNPROTECTED_ENTRY, PROTECTED_ENTRY, DRAFT],
  categories: [{ name: 'Travel', color: '#5B7669' }],
  settings: { appearance: 'sand' },
};

function readFixture(...segments: string[]): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, ...segments)));
}

async function readJournal({ journal, device }: TestJournal) {
  const entries = [];
  const rows = await device.executeSql<{ id: string }>('SELECT id FROM Entry ORDER BY createdAt');
  for (const { id } of rows) {
    const { content, ...metadata } = await journal.entries.loadEntry(id);
    const photoBytes = await Promise.all(content.photos.map(journal.photos.readPhotoBytes));
    const photoChecksums = photoBytes.map((it) => createHash('sha256').update(it).digest('hex'));
    entries.push({ ...metadata, ...content, photoChecksums });
  }
  const categories = await journal.categories.listCategories();
  return { entries, categories, settings: await journal.settings.getSettings() };
}

test('a version 1 database opens with its files', async () => {
  const device = createTestDevice({ databaseBytes: readFixture('journal.db') });
  for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, 'files'))) {
    device.files.set(fileName, readFixture('files', fileName));
  }

  const journal = await launchJournal(device);
  await journal.lock.unlock(FIXTURE_PASSWORD);

  expect(await readJournal({ journal, device })).toMatchObject(EXPECTED_JOURNAL);
});

test('a version 1 archive restores', async () => {
  const phone = await createUnlockedJournal();

  await restoreTestBackup(phone.journal, readFixture('backup.tar'), { password: FIXTURE_PASSWORD });

  expect(await readJournal(phone)).toMatchObject(EXPECTED_JOURNAL);
});
