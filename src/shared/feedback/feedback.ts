import { getUserMessage } from '@/core/errors';
import type { ProgressListener } from '@/core/progress';

import type { ButtonVariant } from '../components/button';
import type { DialogHeading } from '../overlay/dialog';
import {
  closeToast,
  expireCurrentToast,
  openDialog,
  openToast,
  removeDialog,
  updateDialog,
  useFeedbackStore,
  type DialogButton,
  type ToastRequest,
} from './feedback-store';

interface DialogOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly variant?: ButtonVariant;
}

interface ChoiceRequest<Value> extends DialogHeading {
  readonly options: readonly DialogOption<Value>[];
  /** Adds a first button that resolves to null. */
  readonly cancelLabel?: string;
}

/** Resolves to the value of the pressed option, or to null if the dialog is dismissed. */
export function chooseOption<const Value>({
  options,
  cancelLabel,
  ...heading
}: ChoiceRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    function closeWithResult(result: Value | null): void {
      updateDialog(dialogId, { isOpen: false });
      resolve(result);
    }

    const onDismiss = (): void => closeWithResult(null);
    const buttons: DialogButton[] = options.map(({ value, label, variant = 'primary' }) => ({
      label,
      variant,
      onPress: () => closeWithResult(value),
    }));
    if (cancelLabel)
      buttons.unshift({ label: cancelLabel, variant: 'secondary', onPress: onDismiss });
    const dialogId = openDialog({ ...heading, buttons, onDismiss });
  });
}

interface ConfirmRequest extends Omit<DialogHeading, 'tone'> {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

export async function confirmAction({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  ...heading
}: ConfirmRequest): Promise<boolean> {
  const isConfirmed = await chooseOption({
    icon: isDestructive ? 'warning' : 'info',
    tone: isDestructive ? 'danger' : 'accent',
    ...heading,
    cancelLabel,
    options: [
      { value: true, label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
    ],
  });
  return isConfirmed === true;
}

export async function showMessage({
  closeLabel = 'OK',
  ...heading
}: DialogHeading & { readonly closeLabel?: string }): Promise<void> {
  await chooseOption({ icon: 'info', ...heading, options: [{ value: null, label: closeLabel }] });
}

export function showError(title: string, error: unknown): Promise<void> {
  return showMessage({ title, message: getUserMessage(error), icon: 'error', tone: 'danger' });
}

/** Blocks the app with a progress dialog until `task` settles. `onCancel` adds a Cancel button. */
export async function runWithProgress<Result>(
  { onCancel, ...heading }: DialogHeading & { readonly onCancel?: () => void },
  task: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const dialogId = openDialog({
    ...heading,
    buttons: onCancel ? [{ label: 'Cancel', variant: 'secondary', onPress: onCancel }] : [],
    progressFraction: null,
  });
  try {
    return await task((progressFraction) => updateDialog(dialogId, { progressFraction }));
  } finally {
    updateDialog(dialogId, { isOpen: false });
  }
}

/**
 * `onUndo` adds an Undo button. `onExpire` runs when the toast ends in any other way: its timeout,
 * a newer toast, `dismissAll`, or a call to the returned function.
 */
export function showToast(
  message: string,
  callbacks: Pick<ToastRequest, 'onUndo' | 'onExpire'> = {},
): () => void {
  const toastId = openToast({ message, ...callbacks });
  return () => closeToast(toastId, 'onExpire');
}

/**
 * Removes the toast and the dialogs at once, with no exit transition. Progress dialogs stay,
 * because their tasks are still running.
 */
export function dismissAll(): void {
  for (const { id, onDismiss } of useFeedbackStore.getState().dialogs) {
    if (!onDismiss) continue;
    onDismiss();
    removeDialog(id);
  }
  expireCurrentToast();
}
