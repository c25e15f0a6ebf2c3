const NOTICE_DURATION_MS = 4000;

/** Describes something that only a phone's operating system can show. */
export function showSystemNotice(text: string): void {
  const notice = Object.assign(document.createElement('p'), {
    className: 'system-notice',
    textContent: text,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
