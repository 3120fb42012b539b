/** Keeps one person's answers from whoever presses Back on the same device. */

const form = document.querySelector('form');
const answersPost = location.pathname.endsWith('/submit');
const blankAddress = form?.dataset.address ?? '';

// A form that came back with problems answered a post, which Back would offer to send again.
if (answersPost) history.replaceState(null, '', blankAddress);

form?.addEventListener('submit', () => history.replaceState('sent', ''));

addEventListener('pageshow', () => {
  if (history.state !== 'sent') return;
  document.body.hidden = true;
  history.replaceState(null, '');
  location.replace(blankAddress);
});

export {};
