import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStore } from '@/core/platform/file-store';

/** Keeps files in the IndexedDB database `databaseName`, so that they survive a reload. */
export async function openBrowserFileStore(databaseName: string): Promise<FileStore> {
  const store = createStore(databaseName, 'files');
  // getFileUri() is synchronous, so the blobs, which are only handles, are loaded in advance.
  const blobsByName = new Map(await entries<string, Blob>(store));
  const urisByName = new Map<string, string>();

  return {
    async writeFile(fileName, bytes) {
      const blob = new Blob([bytes.slice()]);
      await set(fileName, blob, store);
      blobsByName.set(fileName, blob);
    },

    async readFile(fileName) {
      const blob = blobsByName.get(fileName);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    async deleteFile(fileName) {
      await del(fileName, store);
      blobsByName.delete(fileName);
      urisByName.delete(fileName);
    },

    getFileUri(fileName) {
      // An empty blob fails to decode, as a missing file does on a phone.
      const blob = blobsByName.get(fileName) ?? new Blob();
      const uri = urisByName.get(fileName) ?? URL.createObjectURL(blob);
      urisByName.set(fileName, uri);
      return uri;
    },

    listFileNames: async () => [...blobsByName.keys()],

    getUsedByteCount: async () =>
      [...blobsByName.values()].reduce((byteCount, blob) => byteCount + blob.size, 0),

    async getAvailableByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
