import fc from 'fast-check';

import type { EntryHeader } from '../../entries/entry-repository';
import { planMerge } from './merge-plan';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 2000 };

const row = fc.option(fc.record({ updatedAt: fc.nat(3), isProtected: fc.boolean() }));

/** One side's copy of entry "a", which may still be a draft, and of two drafts that edit it. */
const headers = fc
  .record({ a: row, isSaved: fc.boolean(), b: row, c: row, attachedId: fc.constantFrom('b', 'c') })
  .map(({ a, isSaved, attachedId, ...drafts }): EntryHeader[] => {
    const defaults = { status: 'draft', sourceEntryId: null, createdAt: 0 } as const;
    const draftHeaders = Object.entries(drafts).flatMap(([id, draft]) => {
      if (!draft) return [];
      if (!a || !isSaved || id !== attachedId) return [{ ...defaults, ...draft, id }];
      const isProtected = draft.isProtected || a.isProtected;
      return [{ ...defaults, ...draft, id, sourceEntryId: 'a', isProtected }];
    });
    if (!a) return draftHeaders;
    return [{ ...defaults, ...a, id: 'a', status: isSaved ? 'saved' : 'draft' }, ...draftHeaders];
  });

function applyMerge(archived: EntryHeader[], local: EntryHeader[]): EntryHeader[] {
  const { writes, protectedLocalIds, detachedLocalIds } = planMerge(archived, local);
  const unchangedRows = local
    .filter(({ id }) => !writes.has(id))
    .map((header) =>
      protectedLocalIds.includes(header.id) ? { ...header, isProtected: true } : header,
    )
    .map((header) =>
      detachedLocalIds.includes(header.id) ? { ...header, sourceEntryId: null } : header,
    );
  const writtenRows = archived
    .filter(({ id }) => writes.has(id))
    .map((header) => ({ ...header, ...writes.get(header.id) }));
  return [...unchangedRows, ...writtenRows];
}

function assertForAnyMerge(
  check: (merged: EntryHeader[], archived: EntryHeader[], local: EntryHeader[]) => void,
): void {
  fc.assert(
    fc.property(headers, headers, (archived, local) =>
      check(applyMerge(archived, local), archived, local),
    ),
    PROPERTY_OPTIONS,
  );
}

test('no row of the phone is deleted or made older', () => {
  assertForAnyMerge((merged, _archived, local) => {
    for (const { id, updatedAt } of local) {
      expect(merged.find((header) => header.id === id)?.updatedAt).toBeGreaterThanOrEqual(
        updatedAt,
      );
    }
  });
});

test('a row that is protected on either side ends up protected', () => {
  assertForAnyMerge((merged, archived, local) => {
    const protectedIds = [...archived, ...local].filter((it) => it.isProtected).map(({ id }) => id);

    expect(
      merged.filter(({ id, isProtected }) => !isProtected && protectedIds.includes(id)),
    ).toEqual([]);
  });
});

test('only a saved entry has a draft, and it has one at most', () => {
  assertForAnyMerge((merged) => {
    const isSaved = merged.some(({ status }) => status === 'saved');

    expect(merged.filter((it) => it.sourceEntryId).length).toBeLessThanOrEqual(Number(isSaved));
  });
});

test('the draft of a protected entry is protected', () => {
  assertForAnyMerge((merged) => {
    const protectedIds = merged.filter((it) => it.isProtected).map(({ id }) => id);

    expect(
      merged.filter((it) => !it.isProtected && protectedIds.includes(it.sourceEntryId)),
    ).toEqual([]);
  });
});

test('a second merge writes nothing', () => {
  assertForAnyMerge((merged, archived) => {
    expect(planMerge(archived, merged)).toMatchObject({
      writes: new Map(),
      protectedLocalIds: [],
      detachedLocalIds: [],
    });
  });
});
