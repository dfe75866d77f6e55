import { createTextPage, type TestEntryValues } from './builders';
import type { TestDevice } from './test-device';

// A marker reads "<field>märk<entryIndex>x". The search index folds it to "<field>mark<entryIndex>x",
// so the scan can tell the folded copy from the original. The pattern matches UTF-8 read as Latin-1.
const MARKER_PATTERN = /(title|body|tag|canvas|photo)m(a|\xC3\xA4)rk(\d+)x/g;

/** What the scan finds for a saved, unprotected entry made from `createMarkedValues`. */
export const ALL_MARKED_FIELDS = [
  'body',
  'canvas',
  'folded body',
  'folded canvas',
  'folded tag',
  'folded title',
  'photo',
  'tag',
  'title',
];

type MarkedField = 'title' | 'body' | 'tag' | 'canvas' | 'photo';

export function createMarker(field: MarkedField, entryIndex: number): string {
  return `${field}märk${entryIndex}x`;
}

/** The marker repeats throughout, so that any surviving fragment of the body is found. */
export function createMarkedBody(entryIndex: number, markerCount: number): string {
  return `${createMarker('body', entryIndex)} and the words that follow it. `.repeat(markerCount);
}

/** Entry values with a marker in every secret field. The default body overflows a database page. */
export function createMarkedValues(entryIndex: number): TestEntryValues {
  return {
    title: createMarker('title', entryIndex),
    body: createMarkedBody(entryIndex, 200),
    tags: [createMarker('tag', entryIndex)],
    pages: [createTextPage(createMarker('canvas', entryIndex))],
    photoContents: [createMarker('photo', entryIndex)],
  };
}

/** Reads every byte of the database, the files and the caches. Returns field names by entry index. */
export function scanForMarkers(device: TestDevice): Map<number, Set<string>> {
  const storedFiles = [
    device.getDatabaseBytes(),
    ...device.files.values(),
    ...device.photoLibrary.cacheFiles.values(),
  ];
  const fieldsByEntryIndex = new Map<number, Set<string>>();
  for (const bytes of storedFiles) {
    const text = Buffer.from(bytes).toString('latin1');
    for (const [, field, vowel, indexText] of text.matchAll(MARKER_PATTERN)) {
      const fields = fieldsByEntryIndex.get(Number(indexText)) ?? new Set<string>();
      fields.add(vowel === 'a' ? `folded ${field}` : field);
      fieldsByEntryIndex.set(Number(indexText), fields);
    }
  }
  return fieldsByEntryIndex;
}

/** The sorted names of the fields of one entry that are readable on the device. */
export function findPlaintextFields(device: TestDevice, entryIndex: number): string[] {
  return [...(scanForMarkers(device).get(entryIndex) ?? [])].sort();
}
