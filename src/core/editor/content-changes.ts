import type { Entry, EntryContent } from '../entries/entry-types';

export function changesContent(content: EntryContent, changes: Partial<EntryContent>): boolean {
  const names = Object.keys(changes) as (keyof EntryContent)[];
  return names.some((name) => changes[name] !== content[name]);
}

export function mergeContent(entry: Entry, changes: Partial<EntryContent>): Entry {
  const currentPhotos = entry.content.photos;
  // Protecting a draft replaces its photo files. A caller may still hold the earlier objects.
  const photos = changes.photos?.map(
    (photo) => currentPhotos.find(({ id }) => id === photo.id) ?? photo,
  );
  return { ...entry, content: { ...entry.content, ...changes, photos: photos ?? currentPhotos } };
}
