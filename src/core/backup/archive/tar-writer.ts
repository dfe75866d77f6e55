import { concatBytes } from '@noble/hashes/utils.js';
import { createTarPacker } from 'modern-tar';

/** Smaller pieces are joined, because each write is a call to a native module. */
const MIN_WRITE_BYTE_COUNT = 256 * 1024;
const NON_ASCII = /[^ -~]/;

export type AddMember = (path: string, bytes: Uint8Array) => Promise<void>;
type AppendBytes = (bytes: Uint8Array) => Promise<void>;

function createBufferedSink(appendBytes: AppendBytes): WritableStream<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;

  async function flushChunks(): Promise<void> {
    if (pendingByteCount === 0) return;
    pendingByteCount = 0;
    await appendBytes(concatBytes(...pendingChunks.splice(0)));
  }

  return new WritableStream({
    async write(chunk) {
      if (chunk.length >= MIN_WRITE_BYTE_COUNT) {
        await flushChunks();
        return appendBytes(chunk);
      }
      pendingChunks.push(chunk);
      pendingByteCount += chunk.length;
      if (pendingByteCount >= MIN_WRITE_BYTE_COUNT) await flushChunks();
    },
    close: flushChunks,
  });
}

/** Streams the members that `addMembers` adds. When it settles, no write is in progress. */
export async function writeTar<Result>(
  appendBytes: AppendBytes,
  modifiedAt: Date,
  addMembers: (addMember: AddMember) => Promise<Result>,
): Promise<Result> {
  const { readable, controller } = createTarPacker();

  const addMember: AddMember = async (path, bytes) => {
    // Only a PAX record declares that a name is UTF-8.
    const pax = NON_ASCII.test(path) ? { path } : undefined;
    const header = { name: path, size: bytes.length, mtime: modifiedAt, pax };
    const bodyWriter = controller.add(header).getWriter();
    await bodyWriter.write(bytes);
    await bodyWriter.close();
  };

  async function packMembers(): Promise<Result> {
    try {
      const result = await addMembers(addMember);
      controller.finalize();
      return result;
    } catch (error) {
      controller.error(error);
      throw error;
    }
  }

  const [writing, packing] = await Promise.allSettled([
    readable.pipeTo(createBufferedSink(appendBytes)),
    packMembers(),
  ]);
  if (writing.status === 'rejected') throw writing.reason;
  if (packing.status === 'rejected') throw packing.reason;
  return packing.value;
}
