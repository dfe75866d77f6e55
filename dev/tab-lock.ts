import { showNotice } from './notice';

const NOTICE_DELAY_MS = 1000;

/**
 * Resolves when no other tab has the preview open, and holds the lock until this tab closes.
 * expo-sqlite's web build opens its files exclusively, so only one tab can use them.
 */
export async function acquireTabLock(): Promise<void> {
  let notice: HTMLElement | undefined;
  const noticeTimer = setTimeout(() => {
    notice = showNotice('The Inkfold preview is open in another tab. Close it to continue here.');
  }, NOTICE_DELAY_MS);

  await new Promise<void>((resolve) => {
    void navigator.locks.request('inkfoldPreview', () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });

  clearTimeout(noticeTimer);
  notice?.remove();
}
