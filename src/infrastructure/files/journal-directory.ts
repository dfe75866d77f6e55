import { Directory, Paths } from 'expo-file-system';

/** plugins/with-backup-exclusion.js excludes the directory of this name from iCloud backups. */
const JOURNAL_DIRECTORY_NAME = 'journal';

/** Resolved on each launch, because the iOS container path changes when the app is updated. */
export function getJournalDirectory(): Directory {
  return new Directory(Paths.document, JOURNAL_DIRECTORY_NAME);
}
