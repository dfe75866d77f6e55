import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { ProgressListener } from '@/core/progress';

import { PortalHost } from '../overlay/portal';
import { confirmAction, dismissAll, runWithProgress, showToast } from './feedback';
import { FeedbackHost } from './feedback-host';

beforeEach(async () => {
  jest.useFakeTimers();
  await render(
    <PortalHost>
      <FeedbackHost />
    </PortalHost>,
  );
});

/** The result is wrapped so that awaiting this function does not wait for the user's answer. */
async function openConfirmation(): Promise<{ result: Promise<boolean> }> {
  return act(() => ({ result: confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' }) }));
}

async function startTask() {
  let reject: (error: Error) => void = () => undefined;
  let reportProgress: ProgressListener = () => undefined;
  const { result } = await act(() => ({
    result: runWithProgress({ title: 'Working' }, (onProgress) => {
      reportProgress = onProgress;
      return new Promise((_, rejectTask) => (reject = rejectTask));
    }),
  }));
  return { result, reject, reportProgress };
}

describe('confirmAction', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (name, expectedResult) => {
    const { result } = await openConfirmation();

    await fireEvent.press(screen.getByRole('button', { name }));

    await expect(result).resolves.toBe(expectedResult);
  });

  it('resolves to false after dismissAll', async () => {
    const { result } = await openConfirmation();

    await act(dismissAll);

    await expect(result).resolves.toBe(false);
  });

  it('leaves the screen without a transition after dismissAll', async () => {
    await openConfirmation();

    await act(dismissAll);

    expect(screen.queryByText('Delete it?', { includeHiddenElements: true })).toBeNull();
  });
});

describe('runWithProgress', () => {
  it('shows the fraction that the task reports', async () => {
    const task = await startTask();

    await act(() => task.reportProgress(0.4));

    expect(screen.getByRole('progressbar', { name: 'Working' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('stays open after dismissAll', async () => {
    await startTask();

    await act(dismissAll);

    expect(screen.getByText('Working')).toBeOnTheScreen();
  });

  it('closes and rethrows when the task fails', async () => {
    const task = await startTask();

    await act(async () => {
      task.reject(new Error('Task failed'));
      await expect(task.result).rejects.toThrow('Task failed');
    });

    expect(screen.queryByText('Working')).toBeNull();
  });
});

describe('showToast', () => {
  it('expires after its timeout', async () => {
    const onExpire = jest.fn();
    await act(() => showToast('Saved', { onExpire }));

    await act(() => jest.advanceTimersByTime(2400));

    expect(onExpire).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('expires when a newer toast replaces it', async () => {
    const onExpire = jest.fn();
    await act(() => showToast('First', { onExpire }));

    await act(() => showToast('Second'));

    expect(onExpire).toHaveBeenCalledTimes(1);
  });

  it('never expires after Undo', async () => {
    const callbacks = { onUndo: jest.fn(), onExpire: jest.fn() };
    const dismissToast = await act(() => showToast('Deleted', callbacks));

    await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    await act(dismissToast);

    expect(callbacks.onUndo).toHaveBeenCalledTimes(1);
    expect(callbacks.onExpire).not.toHaveBeenCalled();
  });
});
