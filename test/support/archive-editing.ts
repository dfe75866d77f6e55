import { createHash } from 'node:crypto';

import { packTar, unpackTar } from 'modern-tar';

/** The content of each member, by name, in archive order. */
export type Members = Map<string, Buffer>;

export const FIRST_RECORDS_PATH = 'data/entries-00001.jsonl';

export async function unpackMembers(archiveBytes: Uint8Array): Promise<Members> {
  const entries = await unpackTar(archiveBytes, { strict: true });
  return new Map(entries.map(({ header, data }) => [header.name, Buffer.from(data ?? [])]));
}

export function packMembers(members: Iterable<readonly [string, Buffer]>): Promise<Uint8Array> {
  return packTar(
    [...members].map(([name, data]) => ({
      header: { name, size: data.length },
      body: new Uint8Array(data),
    })),
  );
}

export function listPaths(members: Members, directory: string): string[] {
  return [...members.keys()].filter((path) => path.startsWith(`${directory}/`));
}

/** Applies `edit`, and writes new checksums so that only validation can refuse the result. */
export async function editArchive(archiveBytes: Uint8Array, edit: (members: Members) => void) {
  const members = await unpackMembers(archiveBytes);
  members.delete('checksums.sha256');
  edit(members);
  const lines = [...members].map(
    ([path, data]) => `${createHash('sha256').update(data).digest('hex')}  ${path}\n`,
  );
  return packMembers(members.set('checksums.sha256', Buffer.from(lines.join(''))));
}

type JsonValue = ReturnType<typeof JSON.parse>;

export function editJson(archiveBytes: Uint8Array, path: string, edit: (json: JsonValue) => void) {
  return editArchive(archiveBytes, (members) => {
    const json = JSON.parse(String(members.get(path)));
    edit(json);
    members.set(path, Buffer.from(JSON.stringify(json)));
  });
}

export function editRecords(archiveBytes: Uint8Array, edit: (records: JsonValue[]) => void) {
  return editArchive(archiveBytes, (members) => {
    const lines = String(members.get(FIRST_RECORDS_PATH)).trimEnd().split('\n');
    const records = lines.map((line) => JSON.parse(line));
    edit(records);
    const text = records.map((record) => `${JSON.stringify(record)}\n`).join('');
    members.set(FIRST_RECORDS_PATH, Buffer.from(text));
  });
}
