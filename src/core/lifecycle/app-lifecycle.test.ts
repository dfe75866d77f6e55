import { TestClock } from '../../../test/support/test-clock';
import { createAppLifecycle } from './app-lifecycle';

function createLifecycle({ pickersReportBackground = true } = {}) {
  const clock = new TestClock();
  const lock = jest.fn();
  const lifecycle = createAppLifecycle({
    clock,
    lock,
    pickersReportBackground,
    flushDrafts: async () => {},
  });
  const runPickerInBackground = (durationMs) =>
    lifecycle.runSystemPicker(async () => {
      lifecycle.handleAppStatus('background');
      clock.advanceTime(durationMs);
    });
  return { lifecycle, lock, runPickerInBackground };
}

it('locks in the background', () => {
  const { lifecycle, lock } = createLifecycle();

  lifecycle.handleAppStatus('background');

  expect(lock).toHaveBeenCalled();
});

it('does not lock while inactive', () => {
  const { lifecycle, lock } = createLifecycle();

  lifecycle.handleAppStatus('inactive');

  expect(lock).not.toHaveBeenCalled();
});

it('does not lock for an Android picker that returns within 60 s', async () => {
  const { lifecycle, lock, runPickerInBackground } = createLifecycle();

  await runPickerInBackground(59_000);
  lifecycle.handleAppStatus('active');

  expect(lock).not.toHaveBeenCalled();
});

it.each([
  ['returns after 60 s', 61_000],
  ['returns with the clock moved back', -3_600_000],
])('locks for an Android picker that %s', async (_description, durationMs) => {
  const { lock, runPickerInBackground } = createLifecycle();

  await runPickerInBackground(durationMs);

  expect(lock).toHaveBeenCalled();
});

it('defers the lock for that picker call alone', async () => {
  const { lifecycle, lock, runPickerInBackground } = createLifecycle();
  await runPickerInBackground(1000);
  lifecycle.handleAppStatus('active');

  lifecycle.handleAppStatus('background');

  expect(lock).toHaveBeenCalled();
});

it('locks when an iPhone really enters the background during a picker', async () => {
  const { lock, runPickerInBackground } = createLifecycle({ pickersReportBackground: false });

  await runPickerInBackground(1000);

  expect(lock).toHaveBeenCalled();
});
