import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listPaths, packMembers, unpackMembers } from '../support/archive-editing';
import { createPhone, restoreOnNewDevice, saveTestBackup } from '../support/backup-steps';
import { createTextPage, saveTestDraft, saveTestEntry } from '../support/builders';
import { describeAllEntries } from '../support/journal-snapshot';

const MARKDOWN_PATH = 'entries/2027/2027-01-10 Up to the pass.md';

async function createBackedUpPhone() {
  const { journal, device } = await createPhone();
  const category = await journal.categories.createCategory({ name: 'Travel', color: '#5B7669' });
  const entryId = await saveTestEntry(journal, {
    title: 'Up to the pass',
    body: 'We left early.\nIt was cold.\n\nThen the sun came.',
    categoryId: category.id,
    mood: 5,
    weather: 'sunny',
    tags: ['hiking', 'trip'],
    photoContents: ['trail photo'],
    pages: [createTextPage('2,750 m')],
  });
  await saveTestDraft(journal, { body: 'Unfinished' }, entryId);
  await saveTestEntry(journal, { title: `Été à ${'京都'.repeat(30)}` });
  return { entries: await describeAllEntries(journal, device), ...(await saveTestBackup(journal)) };
}

test('an entry is saved as Markdown with its details, photos and canvas', async () => {
  const members = await unpackMembers((await createBackedUpPhone()).bytes);
  const [photoPath] = listPaths(members, 'photos');

  expect(String(members.get(MARKDOWN_PATH)).split('\n\n')).toEqual([
    '# Up to the pass',
    '- Date: 2027-01-10\n- Category: Travel\n- Mood: 5 of 5\n- Weather: sunny\n- Tags: hiking, trip',
    'We left early.  \nIt was cold.',
    'Then the sun came.',
    '## Photos',
    `![Photo 1](../../${photoPath})`,
    '## Canvas',
    '![Page 1](../../pages/2027-01-10-page-1.jpg)',
    '2,750 m\n',
  ]);
});

test('entries of one day get names that differ on a case-insensitive file system', async () => {
  const { journal } = await createPhone();
  for (const title of ['Notes', 'notes', '../../etc/passwd'])
    await saveTestEntry(journal, { title });

  const members = await unpackMembers((await saveTestBackup(journal)).bytes);

  expect(listPaths(members, 'entries')).toEqual([
    'entries/2027/2027-01-10 Notes.md',
    'entries/2027/2027-01-10_2 notes.md',
    'entries/2027/2027-01-10_3 .. .. etc passwd.md',
  ]);
});

test('an archive restores with its members reversed and its titles decomposed', async () => {
  const { bytes, entries } = await createBackedUpPhone();
  const members = [...(await unpackMembers(bytes))].reverse();

  const repackedBytes = await packMembers(
    members.map(([name, data]) => [name.normalize('NFD'), data]),
  );

  expect(await restoreOnNewDevice(repackedBytes)).toEqual(entries);
});

describe('with the system tar', () => {
  let directory: string;
  const runTar = (...parameters: string[]) => execFileSync('tar', parameters, { cwd: directory });
  const readUnpackedFile = (...segments: string[]) =>
    readFileSync(path.join(directory, 'My backup', ...segments));

  async function unpackBackup() {
    const backup = await createBackedUpPhone();
    writeFileSync(path.join(directory, 'backup.tar'), backup.bytes);
    mkdirSync(path.join(directory, 'My backup'));
    runTar('-xf', 'backup.tar', '-C', 'My backup');
    return backup;
  }

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'inkfold-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('the archive is listed', async () => {
    await unpackBackup();

    const names = String(runTar('-tf', 'backup.tar')).trimEnd().split('\n');

    expect(names).toEqual(expect.arrayContaining(['manifest.json', 'README.txt', MARKDOWN_PATH]));
  });

  test('each unpacked file has its listed checksum', async () => {
    await unpackBackup();

    const lines = String(readUnpackedFile('checksums.sha256')).trimEnd().split('\n');

    const expectedLines = lines
      .map((line) => line.slice(66))
      .map(
        (name) => `${createHash('sha256').update(readUnpackedFile(name)).digest('hex')}  ${name}`,
      );
    expect(lines).toEqual(expectedLines);
  });

  test('the links of a Markdown file lead to its pictures', async () => {
    await unpackBackup();

    const links = [...String(readUnpackedFile(MARKDOWN_PATH)).matchAll(/\]\((.+)\)/g)];

    const pictures = links.map(([, link]) => String(readUnpackedFile(MARKDOWN_PATH, '..', link)));
    expect(pictures).toEqual(['trail photo', expect.stringContaining('2,750 m')]);
  });

  test('an archive that was packed again, with a leading directory and macOS files, restores', async () => {
    const { entries } = await unpackBackup();
    for (const name of ['.DS_Store', '._manifest.json', 'data/._entries-00001.jsonl']) {
      writeFileSync(path.join(directory, 'My backup', name), 'metadata');
    }

    const repackedBytes = new Uint8Array(runTar('-cf', '-', './My backup'));

    expect(await restoreOnNewDevice(repackedBytes)).toEqual(entries);
  });
});
