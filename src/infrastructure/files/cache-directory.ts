import { Directory, Paths } from 'expo-file-system';

/** Deletes the subdirectory of the app's cache in which a library leaves its output. */
export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}
