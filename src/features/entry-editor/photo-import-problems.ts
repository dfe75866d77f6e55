import type { PhotoImportResult } from '@/core/editor/editor-types';
import { PHOTO_LIMIT_MESSAGE } from '@/core/entries/entry-schemas';
import { getUserMessage } from '@/core/errors';
import { formatCount } from '@/shared/format/numbers';

interface ProblemReport {
  readonly title: string;
  readonly message: string;
}

/** Says how many of the picked photos were left out, and why. Null if there was no problem. */
export function describeImportProblems(
  result: PhotoImportResult,
  pickedCount: number,
): ProblemReport | null {
  const reasons: string[] = [];
  if (result.writeError !== null) {
    reasons.push(getUserMessage(result.writeError, 'A photo couldn’t be saved.'));
  }
  if (result.unreadableCount > 0) {
    reasons.push(`${formatCount(result.unreadableCount, 'file', 'files')} couldn’t be read.`);
  }
  if (result.overLimitCount > 0) reasons.push(PHOTO_LIMIT_MESSAGE);
  if (reasons.length === 0) return null;

  const omittedCount = pickedCount - result.addedPhotos.length;
  return {
    title: `${formatCount(omittedCount, 'photo wasn’t', 'photos weren’t')} added`,
    message: reasons.join('\n'),
  };
}
