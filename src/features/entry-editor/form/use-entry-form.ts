import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';

import type { EditorSession } from '@/core/editor/editor-types';
import { entryFieldsSchema } from '@/core/entries/entry-schemas';
import type { EntryFields } from '@/core/entries/entry-types';
import { getAllTags, type TagInput } from '@/core/entries/tag-input';
import { LockedError } from '@/core/errors';
import { getValidationMessage } from '@/core/validation';

type PlainFieldName = Exclude<keyof EntryFields, 'tags'>;

export interface EntryFormValues extends EntryFields {
  readonly pendingTagText: string;
}

export type ChangeField = <Name extends PlainFieldName>(
  name: Name,
  value: EntryFields[Name],
) => void;

interface EntryFormState {
  readonly values: EntryFormValues;
  /** Why the last input to each field was refused. */
  readonly errors: FormikErrors<EntryFormValues>;
  readonly changeField: ChangeField;
  readonly changeTags: (tagInput: TagInput) => void;
  readonly submitForm: () => Promise<unknown>;
}

/** Photos and pages stay out of formik, which deep-copies and compares its values. */
function readFormValues(session: EditorSession): EntryFormValues {
  const { content } = session.getState();
  if (content === null) throw new LockedError();
  const { title, entryDate, categoryId, mood, weather, tags, body } = content;
  return { title, entryDate, categoryId, mood, weather, tags, body, pendingTagText: '' };
}

/**
 * Validates each input before it is accepted, and passes it to the session at once. The values
 * are therefore always valid, and a draft can be written at any moment.
 */
export function useEntryForm(
  session: EditorSession,
  onSubmit: () => Promise<void>,
): EntryFormState {
  const [initialValues] = useState(() => readFormValues(session));
  const { values, errors, setFieldValue, setFieldError, submitForm } = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit,
  });

  function validateInput(name: keyof EntryFields, value: unknown): boolean {
    const errorMessage = getValidationMessage(entryFieldsSchema.shape[name], value);
    setFieldError(name, errorMessage ?? undefined);
    return errorMessage === null;
  }

  const changeField: ChangeField = (name, value) => {
    if (!validateInput(name, value)) return;
    void setFieldValue(name, value);
    session.updateContent({ [name]: value });
  };

  function changeTags(tagInput: TagInput): void {
    // The half-typed tag is stored with the others, so Save, leaving and the lock all keep it.
    const allTags = getAllTags(tagInput);
    if (!validateInput('tags', allTags)) return;
    void setFieldValue('tags', tagInput.tags);
    void setFieldValue('pendingTagText', tagInput.pendingText);
    session.updateContent({ tags: allTags });
  }

  return { values, errors, changeField, changeTags, submitForm };
}
