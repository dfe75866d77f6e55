import type { Entry } from '@/core/entries/entry-types';
import type { Journal } from '@/core/journal';

import type { TestDevice } from './test-device';

/** An entry as a user would compare it: photos by file content instead of by file name. */
export async function describeEntry(journal: Journal, entry: Entry) {
  const { photos, ...content } = entry.content;
  const photoContents = [];
  for (const photo of photos) {
    const bytes = await journal.photos.readPhotoBytes(photo);
    photoContents.push(bytes && Buffer.from(bytes).toString());
  }
  const { id, status, sourceEntryId, isProtected } = entry;
  return { id, status, sourceEntryId, isProtected, ...content, photoContents };
}

/** Every entry and draft, in id order. Requires the unlock if any is protected. */
export async function describeAllEntries(journal: Journal, device: TestDevice) {
  const descriptions = [];
  for (const { id } of await device.executeSql<{ id: string }>(
    'SELECT id FROM Entry ORDER BY id',
  )) {
    descriptions.push(await describeEntry(journal, await journal.entries.loadEntry(id)));
  }
  return descriptions;
}

/** The files that no row references, and the referenced files that do not exist. */
export async function findFileMismatches(device: TestDevice) {
  const rows = await device.executeSql<{ fileName: string }>('SELECT fileName FROM FileReference');
  const referencedNames = new Set(rows.map((row) => row.fileName));
  return {
    orphanedNames: [...device.files.keys()].filter((name) => !referencedNames.has(name)),
    missingNames: [...referencedNames].filter((name) => !device.files.has(name)),
  };
}
