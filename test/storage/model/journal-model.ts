/** What the model tracks of one entry or draft. */
export interface Version {
  readonly body: string;
  readonly categoryId: string | null;
  readonly photoContents: readonly string[];
  readonly isProtected: boolean;
}

export interface StoredEntry {
  readonly saved?: Version;
  readonly draft?: Version;
}

/** The expected stored state, by the entry index that each title's marker carries. */
export type StoredEntries = Readonly<Record<number, StoredEntry>>;

export interface EditorModel {
  readonly entryIndex: number;
  readonly version: Version;
  readonly protectOnSave: boolean;
  readonly hasUnsavedChanges: boolean;
}

export interface JournalModel {
  readonly entries: StoredEntries;
  readonly editor: EditorModel | null;
  readonly secretValue: string;
}

/** Replaces one entry, and removes it when it has neither a saved version nor a draft. */
export function replaceEntry(
  model: JournalModel,
  entryIndex: number,
  entry: StoredEntry,
): JournalModel {
  const entries = { ...model.entries, [entryIndex]: entry };
  if (!entry.saved && !entry.draft) delete entries[entryIndex];
  return { ...model, entries };
}

export function mapVersions(
  entry: StoredEntry,
  convert: (version: Version) => Version,
): StoredEntry {
  return { saved: entry.saved && convert(entry.saved), draft: entry.draft && convert(entry.draft) };
}

export function editVersion(model: JournalModel, changes: Partial<Version>): JournalModel {
  const { editor } = model;
  const version = { ...editor.version, ...changes };
  return { ...model, editor: { ...editor, version, hasUnsavedChanges: true } };
}

export function storeDraft(model: JournalModel): JournalModel {
  const { editor } = model;
  if (!editor?.hasUnsavedChanges) return model;
  const entry = { ...model.entries[editor.entryIndex], draft: editor.version };
  return {
    ...replaceEntry(model, editor.entryIndex, entry),
    editor: { ...editor, hasUnsavedChanges: false },
  };
}
