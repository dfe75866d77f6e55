// Stands in for expo-file-system and expo-file-system/legacy in the tests of the device adapters:
//   jest.mock('expo-file-system', () => require('<path>/fake-expo-file-system'));
// Like the native module, it throws when a file is created twice, or opened or deleted while missing.

type PathSegment = string | { readonly uri: string };

const FREE_BYTE_COUNT = 10 * 1024 ** 3;

function createDiskState() {
  return {
    bytesByUri: new Map<string, Uint8Array>(),
    availableByteCount: FREE_BYTE_COUNT,
    openHandleCount: 0,
    /** A write stores only this many bytes and still succeeds. */
    maxWriteByteCount: Infinity,
    writeError: null as Error | null,
    readError: null as Error | null,
  };
}

export const fakeDisk = createDiskState();

export function resetFakeDisk(): void {
  Object.assign(fakeDisk, createDiskState());
}

function joinPath(...segments: PathSegment[]): string {
  return segments
    .map((segment) => (typeof segment === 'string' ? segment : segment.uri).replace(/\/$/, ''))
    .join('/');
}

function listUris(directoryUri: string): string[] {
  return [...fakeDisk.bytesByUri.keys()].filter((uri) => uri.startsWith(directoryUri));
}

function getBytes(uri: string): Uint8Array {
  const bytes = fakeDisk.bytesByUri.get(uri);
  if (!bytes) throw new Error(`${uri} does not exist`);
  return bytes;
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class File {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinPath(...segments);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return fakeDisk.bytesByUri.has(this.uri);
  }

  get size() {
    return getBytes(this.uri).byteLength;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    fakeDisk.bytesByUri.set(this.uri, new Uint8Array());
  }

  delete() {
    getBytes(this.uri);
    fakeDisk.bytesByUri.delete(this.uri);
  }

  async bytes() {
    if (fakeDisk.readError) throw fakeDisk.readError;
    return getBytes(this.uri);
  }

  open() {
    getBytes(this.uri);
    fakeDisk.openHandleCount += 1;
    let offset = 0;
    return {
      readBytes: async (maxByteCount: number) => {
        const bytes = getBytes(this.uri).slice(offset, offset + maxByteCount);
        offset += bytes.length;
        return bytes;
      },
      writeBytes: async (bytes: Uint8Array) => {
        if (fakeDisk.writeError) throw fakeDisk.writeError;
        const parts = [getBytes(this.uri), bytes.subarray(0, fakeDisk.maxWriteByteCount)];
        fakeDisk.bytesByUri.set(this.uri, new Uint8Array(Buffer.concat(parts)));
      },
      close: () => {
        fakeDisk.openHandleCount -= 1;
      },
    };
  }
}

/** A directory exists while it contains a file. */
export class Directory {
  readonly uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = `${joinPath(...segments)}/`;
  }

  get exists() {
    return listUris(this.uri).length > 0;
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of listUris(this.uri)) fakeDisk.bytesByUri.delete(uri);
  }
}

export const Paths = {
  document: new Directory('file:///Documents'),
  cache: new Directory('file:///Caches'),
  join: joinPath,
  get availableDiskSpace() {
    return fakeDisk.availableByteCount;
  },
};

export async function readDirectoryAsync(directoryUri: string) {
  const uris = listUris(directoryUri);
  if (uris.length === 0) throw new Error(`${directoryUri} does not exist`);
  return uris.map((uri) => uri.slice(directoryUri.length));
}

export async function getInfoAsync(directoryUri: string) {
  const uris = listUris(directoryUri);
  if (uris.length === 0) return { exists: false };
  return { exists: true, size: uris.reduce((sum, uri) => sum + getBytes(uri).byteLength, 0) };
}
