import { openTestEditor } from '../../support/builders';
import { createMarkedBody, createMarker } from '../../support/plaintext-scan';
import {
  editVersion,
  mapVersions,
  replaceEntry,
  storeDraft,
  type JournalModel,
} from './journal-model';

/** `expectedModel` is the model after `run` succeeds. */
interface Step {
  readonly expectedModel: JournalModel;
  run(): Promise<unknown>;
}

/**
 * `app` is the running app: journal, device, session, categoryId and the stored `rows`.
 * `choice` is a random integer. Returns null when the operation is not available.
 */
type Operation = (app, model: JournalModel, choice: number) => Step | null;

const pickItem = (items, choice) => items[choice % items.length];

function withEditor(operation: Operation): Operation {
  return (app, model, choice) => (model.editor ? operation(app, model, choice) : null);
}

/** Picks a stored row while no editor is open. */
function withRow(statuses: string[], createStep): Operation {
  return (app, model, choice) => {
    const row = pickItem(
      app.rows.filter(({ status }) => statuses.includes(status)),
      choice,
    );
    return row && !model.editor ? createStep(app, model, row) : null;
  };
}

const setProtection = (isProtected: boolean): Operation =>
  withRow(['saved'], ({ journal }, model, { id, entryIndex }) => ({
    expectedModel: replaceEntry(
      model,
      entryIndex,
      mapVersions(model.entries[entryIndex], (version) => ({ ...version, isProtected })),
    ),
    run: () =>
      isProtected ? journal.entries.protectEntry(id) : journal.entries.unprotectEntry(id),
  }));

export const USER_OPERATIONS: Record<string, Operation> = {
  startEntry(app, model) {
    if (model.editor) return null;
    const entryIndex = (app.entryCount += 1);
    const version = { body: '', categoryId: app.categoryId, photoContents: [], isProtected: false };
    const values = { title: createMarker('title', entryIndex), categoryId: app.categoryId };
    return {
      expectedModel: {
        ...model,
        editor: { entryIndex, version, protectOnSave: false, hasUnsavedChanges: true },
      },
      run: async () => (app.session = await openTestEditor(app.journal, values)),
    };
  },

  resumeEntry: withRow(['saved', 'draft'], (app, model, { id, entryIndex }) => {
    const { saved, draft } = model.entries[entryIndex];
    const version = draft ?? saved;
    const { protectOnSave } = app.rows.find(
      (row) => row.entryIndex === entryIndex && row.status === (draft ? 'draft' : 'saved'),
    );
    return {
      expectedModel: {
        ...model,
        editor: { entryIndex, version, protectOnSave, hasUnsavedChanges: false },
      },
      run: async () => (app.session = await app.journal.editor.openExistingEntry(id)),
    };
  }),

  editBody: withEditor(({ session }, model, choice) => {
    const body = `${model.editor.version.body.slice(0, 4000)}${createMarkedBody(model.editor.entryIndex, 1 + (choice % 90))}${choice}`;
    return {
      expectedModel: editVersion(model, { body }),
      run: async () => session.updateContent({ body }),
    };
  }),

  addPhoto: withEditor(({ session, device }, model, choice) => {
    const photoContent = `${createMarker('photo', model.editor.entryIndex)}${choice}`;
    const photoContents = [...model.editor.version.photoContents, photoContent];
    return {
      expectedModel: storeDraft(editVersion(model, { photoContents })),
      async run() {
        const { writeError } = await session.importPhotos(
          device.photoLibrary.selectPhotos([photoContent]),
        );
        if (writeError) throw writeError;
      },
    };
  }),

  removePhoto: withEditor(({ session }, model) => ({
    expectedModel: editVersion(model, {
      photoContents: model.editor.version.photoContents.slice(1),
    }),
    run: async () => session.updateContent({ photos: session.getState().content.photos.slice(1) }),
  })),

  toggleProtect: withEditor(({ session }, model) => {
    const protectOnSave = !model.editor.protectOnSave;
    const toggledModel = { ...model, editor: { ...model.editor, protectOnSave } };
    return {
      expectedModel: storeDraft(editVersion(toggledModel, { isProtected: true })),
      run: () => session.setProtectOnSave(protectOnSave),
    };
  }),

  autosave: withEditor(({ session }, model) => ({
    expectedModel: storeDraft(model),
    run: session.flushDraft,
  })),

  leaveEditor: withEditor(({ session }, model) => ({
    expectedModel: { ...storeDraft(model), editor: null },
    run: session.close,
  })),

  save: withEditor(({ session }, model) => {
    const { entryIndex, version, protectOnSave } = model.editor;
    const saved = { ...version, isProtected: protectOnSave };
    return {
      expectedModel: { ...replaceEntry(model, entryIndex, { saved }), editor: null },
      run: session.saveEntry,
    };
  }),

  discard: withEditor(({ session }, model) => {
    const { entryIndex } = model.editor;
    const entry = { saved: model.entries[entryIndex]?.saved };
    return {
      expectedModel: { ...replaceEntry(model, entryIndex, entry), editor: null },
      run: session.discard,
    };
  }),

  protect: setProtection(true),
  unprotect: setProtection(false),

  deleteEntry: withRow(['saved'], ({ journal }, model, { id, entryIndex }) => ({
    expectedModel: replaceEntry(model, entryIndex, {}),
    run: () => journal.entries.deleteEntry(id),
  })),

  lockAndUnlock: ({ journal, session }, model) => ({
    expectedModel: storeDraft(model),
    async run() {
      journal.lifecycle.handleAppStatus('background');
      journal.lifecycle.handleAppStatus('active');
      await journal.lock.unlock(model.secretValue);
      await session?.flushDraft();
    },
  }),

  changeSecret({ journal }, model, choice) {
    const secretValue = `password ${choice}`;
    const run = () => journal.lock.changeSecret({ kind: 'password', value: secretValue });
    return model.editor ? null : { expectedModel: { ...model, secretValue }, run };
  },

  toggleCategory({ journal, categoryId }, model) {
    if (model.editor) return null;
    if (categoryId === null) {
      return {
        expectedModel: model,
        run: () => journal.categories.createCategory({ name: 'Travel', color: '#627186' }),
      };
    }
    const uncategorizedEntries = Object.entries(model.entries).map(([entryIndex, entry]) => [
      entryIndex,
      mapVersions(entry, (version) => ({ ...version, categoryId: null })),
    ]);
    return {
      expectedModel: { ...model, entries: Object.fromEntries(uncategorizedEntries) },
      run: () => journal.categories.deleteCategory(categoryId),
    };
  },
};
