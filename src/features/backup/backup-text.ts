import type { EntryCounts } from '@/core/backup/backup-types';
import type { LocalDate } from '@/core/local-date';
import { formatDate } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/numbers';

/** Includes the year only when it differs from the year of `today`. */
export function formatBackupDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}

/** As in "8 entries, 1 draft and 12 photos". Drafts and photos appear only if there are any. */
export function formatContents({ entryCount, draftCount }: EntryCounts, photoCount = 0): string {
  const parts = [formatCount(entryCount, 'entry', 'entries')];
  if (draftCount > 0) parts.push(formatCount(draftCount, 'draft', 'drafts'));
  if (photoCount > 0) parts.push(formatCount(photoCount, 'photo', 'photos'));
  const leadingParts = parts.slice(0, -1).join(', ');
  return leadingParts ? `${leadingParts} and ${parts.at(-1)}` : parts.join();
}

export function formatProtectedCount(protectedCount: number): string {
  return formatCount(protectedCount, 'protected entry', 'protected entries');
}
