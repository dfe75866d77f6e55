import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { CompressedBackupError } from '@/core/backup/backup-errors';

import { listPaths, packMembers, unpackMembers } from '../support/archive-editing';
import { createPhone, restoreOnNewDevice, saveTestBackup } from '../support/backup-steps';
import { createTextPage, saveTestEntry } from '../support/builders';
import { describeAllEntries } from '../support/journal-snapshot';

let validBytes: Uint8Array;
let expectedEntries: unknown[];

beforeAll(async () => {
  const { journal, device } = await createPhone();
  await saveTestEntry(journal, {
    title: `Été ${'紅葉'.repeat(20)}`,
    body: 'One\r\nTwo\nThree',
    photoContents: ['photo\r\nbytes\n'],
    pages: [createTextPage('Note')],
  });
  validBytes = (await saveTestBackup(journal)).bytes;
  expectedEntries = await describeAllEntries(journal, device);
});

describe('the system tar', () => {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'inkfold-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test.each(['gnu', 'pax'])('restores in the %s format, with long names', async (format) => {
    const rootName = 'Journal '.repeat(15).trim();
    const runTar = (...parameters: string[]) => execFileSync('tar', parameters, { cwd: directory });
    writeFileSync(path.join(directory, 'backup.tar'), validBytes);
    mkdirSync(path.join(directory, rootName));
    runTar('-xf', 'backup.tar', '-C', rootName);
    // bsdtar, the system tar of macOS, calls the GNU format "gnutar".
    const isBsdTar = String(runTar('--version')).includes('bsdtar');
    const formatName = isBsdTar && format === 'gnu' ? 'gnutar' : format;

    runTar(`--format=${formatName}`, '-cf', 'repacked.tar', `./${rootName}`);

    const bytes = readFileSync(path.join(directory, 'repacked.tar'));
    expect(await restoreOnNewDevice(bytes)).toEqual(expectedEntries);
  });
});

test.each([
  ['zeros', Buffer.alloc(777)],
  ['a line break', Buffer.from('\r\n')],
  ['the end of a longer file that it overwrote', Buffer.alloc(3 * 2 ** 20, 'old data')],
])('a copy followed by %s restores', async (_name, trailingBytes) => {
  const bytes = Buffer.concat([validBytes, trailingBytes]);

  expect(await restoreOnNewDevice(bytes)).toEqual(expectedEntries);
});

test.each([
  ['the Markdown files', /\.md$/],
  ['every text file', /\.(md|txt|jsonl?|sha256)$/],
])('Windows line endings in %s restore', async (_name, convertedNames) => {
  const members = [...(await unpackMembers(validBytes))].map(([name, data]) =>
    convertedNames.test(name)
      ? [name, Buffer.from(String(data).replaceAll('\n', '\r\n'))]
      : [name, data],
  );

  expect(await restoreOnNewDevice(await packMembers(members))).toEqual(expectedEntries);
});

test('an edited Markdown file is named in full', async () => {
  const members = await unpackMembers(validBytes);
  const [markdownPath] = listPaths(members, 'entries');

  const bytes = await packMembers(members.set(markdownPath, Buffer.from('Edited')));

  await expect(restoreOnNewDevice(bytes)).rejects.toMatchObject({
    userMessage: expect.stringContaining(markdownPath),
  });
});

test.each([
  ['gzip', () => gzipSync(validBytes)],
  ['ZIP', () => Buffer.concat([Buffer.from('PK\x03\x04'), Buffer.alloc(600, 1)])],
])('a %s file is reported as compressed', async (_name, createBytes) => {
  await expect(restoreOnNewDevice(createBytes())).rejects.toThrow(CompressedBackupError);
});
