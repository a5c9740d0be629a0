/** Screen readers speak what is put into the page's live region. */
export function announce(text) {
  // A new node each time, so that the same words are spoken again.
  document.getElementById('announcements').replaceChildren(text);
}

/** A browser speaks a text with the role of an alert by itself. */
export const announceAlert = () => {};
