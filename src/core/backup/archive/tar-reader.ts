import { createTarDecoder } from 'modern-tar';

import { JournalError } from '../../errors';
import type { ChunkReader, ExternalFile } from '../../platform/backup-file-picker';
import {
  BackupLimitError,
  BackupReadError,
  InvalidBackupError,
  TruncatedBackupError,
} from '../backup-errors';
import type { Checkpoint } from '../task-progress';
import { ARCHIVE_LIMITS, getCanonicalPath } from './archive-layout';
import { assertTarSignature } from './file-signatures';
import { restoreLineEndings } from './line-endings';

const CHUNK_BYTE_COUNT = 1024 * 1024;
const HEADER_BYTE_COUNT = 512;

export interface ArchiveMember {
  /** The canonical path. */
  readonly path: string;
  readonly bytes: Uint8Array;
}

export interface TarSource {
  readonly file: ExternalFile;
  /** Also turns off the decoder's other structure checks, so try it only after TrailingDataError. */
  readonly ignoresTrailingData: boolean;
}

/** The archive is complete and well formed, and non-zero bytes follow its end marker. */
export class TrailingDataError extends InvalidBackupError {}

function throwReadError(cause: unknown): never {
  throw new BackupReadError({ cause });
}

/** Errors of the source are JournalErrors, so every other error comes from the decoder. */
function throwDecoderError(cause: unknown): never {
  if (cause instanceof JournalError) throw cause;
  if (String(cause).includes('truncated')) throw new TruncatedBackupError({ cause });
  if (String(cause).includes('Invalid EOF')) {
    throw new TrailingDataError('Data follows the end-of-archive marker', { cause });
  }
  throw new InvalidBackupError('The tar structure is invalid', { cause });
}

function createChunkStream(chunkReader: ChunkReader): ReadableStream<Uint8Array> {
  let isFirstChunk = true;
  return new ReadableStream({
    async pull(controller) {
      const chunk = await chunkReader.readChunk(CHUNK_BYTE_COUNT).catch(throwReadError);
      if (isFirstChunk) assertTarSignature(chunk);
      isFirstChunk = false;
      if (chunk.length > 0) controller.enqueue(chunk);
      else controller.close();
    },
  });
}

/**
 * Copies the body to `output`, or discards it if that is null. A body is never cancelled: in
 * modern-tar 0.8, cancelling a fully buffered body detaches the body of the member after it.
 */
async function readBody(
  body: ReadableStream<Uint8Array>,
  output: Uint8Array | null,
): Promise<void> {
  const bodyReader = body.getReader();
  let offset = 0;
  for (let next = await bodyReader.read(); !next.done; next = await bodyReader.read()) {
    output?.set(next.value, offset);
    offset += next.value.length;
  }
}

function assertWithinLimits(memberCount: number, memberByteCount: number): void {
  if (memberCount > ARCHIVE_LIMITS.memberCount) {
    const maxCount = ARCHIVE_LIMITS.memberCount.toLocaleString('en');
    throw new BackupLimitError(`more than ${maxCount} files`);
  }
  if (memberByteCount > ARCHIVE_LIMITS.memberByteCount) {
    throw new BackupLimitError(`a file larger than ${ARCHIVE_LIMITS.memberByteCount / 2 ** 20} MB`);
  }
}

/** Yields the regular files that `isSelected` accepts, in archive order, holding one at a time. */
export async function* readTarMembers(
  { file, ignoresTrailingData }: TarSource,
  isSelected: (path: string) => boolean,
  checkpoint: Checkpoint,
): AsyncGenerator<ArchiveMember> {
  const chunkReader = await file.openReader().catch(throwReadError);
  const decoder = createTarDecoder({ strict: !ignoresTrailingData });
  const memberReader = createChunkStream(chunkReader).pipeThrough(decoder).getReader();
  let readByteCount = 0;
  try {
    for (let memberCount = 1; ; memberCount += 1) {
      checkpoint(readByteCount / Math.max(file.byteCount, readByteCount, 1));
      const next = await memberReader.read().catch(throwDecoderError);
      if (next.done) return;
      const { header, body } = next.value;
      assertWithinLimits(memberCount, header.size);
      readByteCount += HEADER_BYTE_COUNT + header.size;

      const path = header.type === 'file' ? getCanonicalPath(header.name) : null;
      const member =
        path !== null && isSelected(path) ? { path, bytes: new Uint8Array(header.size) } : null;
      await readBody(body, member?.bytes ?? null).catch(throwDecoderError);
      if (member) yield { ...member, bytes: restoreLineEndings(member.path, member.bytes) };
    }
  } finally {
    // A stream that has failed rejects the cancellation with the error that was already thrown.
    await memberReader.cancel().catch(() => undefined);
    await chunkReader.close();
  }
}
