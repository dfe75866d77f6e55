/** Shows a message on the page before the app has started. The caller removes the element. */
export function showNotice(message: string): HTMLElement {
  const notice = document.createElement('p');
  notice.className = 'notice';
  notice.textContent = message;
  document.body.append(notice);
  return notice;
}
