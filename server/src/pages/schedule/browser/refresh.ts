import type { RowsChange } from '../protocol';
import { morph } from './morph';

const TIMEOUT_MS = 15_000;

/** Fired on the window after the page has been brought up to date. */
export const REDRAWN = 'redrawn';

/** The download under way, if there is one. */
let latest: AbortController | undefined;

export function shownVersion(): string {
  return document.getElementById('live')?.dataset.version ?? '';
}

function parse(html: string): Document {
  return new DOMParser().parseFromString(html, 'text/html');
}

function pulse(changed: Node): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  changed.parentElement
    ?.closest('.pill')
    ?.animate({ transform: ['none', 'scale(1.2)', 'none'] }, { duration: 500, easing: 'ease-out' });
}

/** Notes what the visitor is looking at, and returns how to put it back after a change. */
function holdPlace(): () => void {
  const focused = document.activeElement?.getAttribute('href');
  const inView = [...document.querySelectorAll('.row, .time')]
    .map((row) => ({ row, top: row.getBoundingClientRect().top }))
    .filter(({ top }) => scrollY > 0 && top >= 0 && top < innerHeight);
  return () => {
    const anchor = inView.find(({ row }) => row.isConnected);
    if (anchor) scrollBy(0, anchor.row.getBoundingClientRect().top - anchor.top);
    if (!focused || document.activeElement?.getAttribute('href') === focused) return;
    const links = [...document.links];
    links.find((link) => link.getAttribute('href') === focused)?.focus({ preventScroll: true });
  };
}

function show(next: Document): void {
  const [shown, content] = [document, next].map((page) => page.getElementById('live'));
  if (!shown || !content) throw new Error('The answer was not a schedule.');
  const build = (page: Document): string =>
    [page.querySelector('style'), page.querySelector('#live + script')]
      .map((inlined) => inlined?.textContent)
      .join();
  // The server was upgraded, and its markup may need the new style and script.
  if (build(next) !== build(document)) {
    location.reload();
    return;
  }
  const putBack = holdPlace();
  document.title = next.title;
  document.documentElement.dataset.accent = next.documentElement.dataset.accent;
  morph(shown, content, pulse);
  putBack();
  dispatchEvent(new Event(REDRAWN));
}

/** False if the page is not the version that the rows belong to, or is about to be replaced. */
export function showRows({ from, to, html }: RowsChange): boolean {
  const live = document.getElementById('live');
  if (latest || live?.dataset.version !== from) return false;
  const putBack = holdPlace();
  for (const row of parse(html).body.children) {
    const shown = document.getElementById(row.id);
    if (shown) morph(shown, row, pulse);
  }
  live.dataset.version = to;
  putBack();
  return true;
}

/** Brings the page up to date in place. False if it failed and no later refresh has taken over. */
export async function refresh(): Promise<boolean> {
  latest?.abort();
  const attempt = (latest = new AbortController());
  setTimeout(() => attempt.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(location.href, { signal: attempt.signal });
    show(parse(await response.text()));
    return true;
  } catch {
    return attempt !== latest;
  } finally {
    if (attempt === latest) latest = undefined;
  }
}
