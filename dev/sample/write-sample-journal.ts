import { set } from 'date-fns/set';
import { sub } from 'date-fns/sub';

import { openJournal, type JournalDependencies } from '@/application/open-journal';
import type { EditorSession } from '@/core/editor/editor-types';
import type { Photo } from '@/core/entries/entry-types';
import type { Journal } from '@/core/journal';
import { formatLocalDate } from '@/core/local-date';

import { createDailyEntries, createOccasionalEntries } from './daily-entries';
import { FEATURED_ENTRIES } from './featured-entries';
import { SAMPLE_CATEGORY_COLORS, type SampleEntry } from './sample-entry';
import sampleLock from './sample-lock.json';
import { getSamplePhoto, type SamplePhotoName } from './sample-photos';

const LARGE_ENTRY_COUNT = 5000;
const LAST_BACKUP_AGE = { days: 8 };

export type SampleJournalName = 'sample' | 'large';

/** The evening of the entry's date, but never later than `now`. */
function getWritingTime(entry: SampleEntry, now: number): number {
  const evening = set(sub(now, entry.age), { hours: 21, minutes: entry.body.length % 60 });
  return Math.min(evening.getTime(), now);
}

async function createCategories(journal: Journal): Promise<Map<string | null, string>> {
  const categoryIdByName = new Map<string | null, string>();
  for (const [name, color] of Object.entries(SAMPLE_CATEGORY_COLORS)) {
    categoryIdByName.set(name, (await journal.categories.createCategory({ name, color })).id);
  }
  return categoryIdByName;
}

async function addPhotosAndPages(
  journal: Journal,
  session: EditorSession,
  { photoNames, createPages }: SampleEntry,
): Promise<void> {
  if (!photoNames) return;
  const { addedPhotos } = await session.importPhotos(photoNames.map(getSamplePhoto));

  const getPhoto = (photoName: SamplePhotoName): Photo => {
    const photo = addedPhotos[photoNames.indexOf(photoName)];
    if (!photo) throw new Error(`Sample photo ${photoName} was not imported`);
    return photo;
  };
  if (createPages) session.updateContent({ pages: createPages(getPhoto, journal.createId) });
}

function listEntries(journalName: SampleJournalName): SampleEntry[] {
  if (journalName === 'sample') return [...FEATURED_ENTRIES, ...createOccasionalEntries()];
  const featuredEntries = FEATURED_ENTRIES.filter((entry) => !entry.isProtected && !entry.isDraft);
  return [...featuredEntries, ...createDailyEntries(LARGE_ENTRY_COUNT - featuredEntries.length)];
}

/** Fills an empty journal through the services that the screens use, with the clock set back. */
export async function writeSampleJournal(
  dependencies: JournalDependencies,
  journalName: SampleJournalName,
): Promise<void> {
  const now = dependencies.clock.getTime();
  let writingTime = now;
  const journal = await openJournal({ ...dependencies, clock: { getTime: () => writingTime } });
  const categoryIdByName = await createCategories(journal);

  if (journalName === 'sample') {
    await journal.lock.setUpLock({ kind: 'password', value: sampleLock.password });
    await journal.settings.updateSettings({
      defaultCategoryId: categoryIdByName.get('Everyday'),
      lastBackupAt: sub(now, LAST_BACKUP_AGE).getTime(),
    });
  }

  for (const entry of listEntries(journalName)) {
    writingTime = getWritingTime(entry, now);
    const { title, body, mood, weather, tags } = entry;
    const categoryId = categoryIdByName.get(entry.categoryName) ?? null;
    const session = await journal.editor.openNewEntry(formatLocalDate(writingTime));
    if (entry.isProtected) await session.setProtectOnSave(true);
    session.updateContent({ title, body, mood, weather, tags, categoryId });
    await addPhotosAndPages(journal, session, entry);
    await (entry.isDraft ? session.saveAsDraft() : session.saveEntry());
  }
}
