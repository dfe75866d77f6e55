const NOTICE_DELAY_MS = 1000;

/**
 * Resolves when no other tab has the preview open, and holds the lock until this tab closes.
 * expo-sqlite's web build opens its files exclusively, so only one tab can use them.
 */
export async function acquireTabLock(): Promise<void> {
  const notice = document.createElement('p');
  notice.textContent = 'The Inkfold preview is open in another tab. Close it to continue here.';
  notice.style.cssText = 'position: fixed; inset: 40% 24px; text-align: center; font: 18px serif';
  const noticeTimer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);

  await new Promise<void>((resolve) => {
    void navigator.locks.request('inkfoldPreview', () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });

  clearTimeout(noticeTimer);
  notice.remove();
}
