import { create } from 'zustand';

import type { ButtonVariant } from '../components/button';
import type { DialogHeading } from '../overlay/dialog';

export interface DialogButton {
  readonly label: string;
  readonly variant: ButtonVariant;
  readonly onPress: () => void;
}

export interface DialogRequest extends DialogHeading {
  readonly id: number;
  /** False during the exit transition. */
  readonly isOpen: boolean;
  readonly buttons: readonly DialogButton[];
  /** Undefined for a dialog that only its task can close. */
  readonly onDismiss?: () => void;
  /** Defined for a progress dialog; null until the task reports progress. */
  readonly progressFraction?: number | null;
}

export interface ToastRequest {
  readonly id: number;
  readonly message: string;
  readonly onUndo?: () => void;
  readonly onExpire?: () => void;
}

interface FeedbackState {
  readonly dialogs: readonly DialogRequest[];
  readonly toast: ToastRequest | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ dialogs: [], toast: null }));

let lastRequestId = 0;

/** Returns the id of the new dialog. */
export function openDialog(request: Omit<DialogRequest, 'id' | 'isOpen'>): number {
  lastRequestId += 1;
  const dialog = { ...request, id: lastRequestId, isOpen: true };
  useFeedbackStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  return dialog.id;
}

export function updateDialog(id: number, changes: Partial<DialogRequest>): void {
  useFeedbackStore.setState(({ dialogs }) => ({
    dialogs: dialogs.map((dialog) => (dialog.id === id ? { ...dialog, ...changes } : dialog)),
  }));
}

export function removeDialog(id: number): void {
  useFeedbackStore.setState(({ dialogs }) => ({
    dialogs: dialogs.filter((dialog) => dialog.id !== id),
  }));
}

/** Expires the current toast, and returns the id of the new one. */
export function openToast(request: Omit<ToastRequest, 'id'>): number {
  expireCurrentToast();
  lastRequestId += 1;
  useFeedbackStore.setState({ toast: { ...request, id: lastRequestId } });
  return lastRequestId;
}

/** Runs the named callback, unless the toast has already closed. So at most one of them runs. */
export function closeToast(id: number, callbackName: 'onUndo' | 'onExpire'): void {
  const { toast } = useFeedbackStore.getState();
  if (toast?.id !== id) return;
  useFeedbackStore.setState({ toast: null });
  toast[callbackName]?.();
}

export function expireCurrentToast(): void {
  const { toast } = useFeedbackStore.getState();
  if (toast) closeToast(toast.id, 'onExpire');
}
