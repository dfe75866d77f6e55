import { randomUUID } from 'node:crypto';

import type { CanvasPage, TextElement } from '@/core/canvas/canvas-types';
import type { EditorSession } from '@/core/editor/editor-types';
import type { EntryContent } from '@/core/entries/entry-types';
import type { Journal } from '@/core/journal';
import type { Secret } from '@/core/lock/lock-types';

import type { TestDeviceOptions } from './test-device';
import { createTestJournal, getJournalDevice, type TestJournal } from './test-journal';

export const TEST_DATE = '2027-01-10';
export const TEST_SECRET: Secret = { kind: 'password', value: 'correct horse' };

export interface TestEntryValues extends Partial<Omit<EntryContent, 'photos'>> {
  /** The file content of each photo to import. */
  readonly photoContents?: readonly (Uint8Array | string)[];
  /** Requires a lock that is set up and unlocked. */
  readonly isProtected?: boolean;
}

/** Fills an open editor as a user would. */
export async function fillEditor(
  journal: Journal,
  session: EditorSession,
  { photoContents, isProtected, ...content }: TestEntryValues,
): Promise<void> {
  if (isProtected !== undefined) await session.setProtectOnSave(isProtected);
  session.updateContent(content);
  if (!photoContents) return;
  const { photoLibrary } = getJournalDevice(journal);
  const result = await session.importPhotos(photoContents.map((it) => photoLibrary.addPhoto(it)));
  if (result.writeError) throw result.writeError;
}

export async function openTestEditor(
  journal: Journal,
  values: TestEntryValues = {},
): Promise<EditorSession> {
  const session = await journal.editor.openNewEntry(TEST_DATE);
  await fillEditor(journal, session, values);
  return session;
}

/** Resolves to the entry id. The title defaults to "Test entry" and the date to TEST_DATE. */
export async function saveTestEntry(
  journal: Journal,
  values: TestEntryValues = {},
): Promise<string> {
  return (await openTestEditor(journal, { title: 'Test entry', ...values })).saveEntry();
}

/** Resolves to the draft id. With `sourceEntryId`, the draft edits that saved entry. */
export async function saveTestDraft(
  journal: Journal,
  values: TestEntryValues = {},
  sourceEntryId?: string,
): Promise<string> {
  const session = sourceEntryId
    ? await journal.editor.openExistingEntry(sourceEntryId)
    : await journal.editor.openNewEntry(TEST_DATE);
  await fillEditor(journal, session, values);
  await session.saveAsDraft();
  const [latestDraft] = (await journal.lists.listDrafts(null)).summaries;
  if (!latestDraft) throw new Error('saveAsDraft left no draft');
  return latestDraft.id;
}

/** A cream page with one text box. */
export function createTextPage(text: string): CanvasPage {
  const box = { x: 100, y: 100, width: 400, height: 80, rotation: 0 };
  const element: TextElement = {
    ...box,
    id: randomUUID(),
    type: 'text',
    text,
    fontSize: 48,
    color: '#1D2420',
  };
  return { id: randomUUID(), background: 'cream', elements: [element] };
}

/** A fresh install whose lock is set up with TEST_SECRET and is unlocked. */
export async function createUnlockedJournal(options?: TestDeviceOptions): Promise<TestJournal> {
  const testJournal = await createTestJournal(options);
  await testJournal.journal.lock.setUpLock(TEST_SECRET);
  return testJournal;
}
