import { type FrameHeight, HEIGHT_REQUEST } from '../protocol';
import { REDRAWN, refresh } from './refresh';
import { followChanges } from './stream';
import { markCurrentWeek } from './week-jumps';

function streamAddress(version: string): string {
  const [slug = '', under = ''] = location.pathname.split('/').slice(2);
  const rows = under === 'sessions' ? '' : `&rows=${under || 'page'}`;
  return `/public/${slug}/events?since=${version}${rows}`;
}

/** Follows a filter link in place. If that fails, the browser loads it as it would have. */
function filterInPlace(event: MouseEvent): void {
  const chosen = (event.target as Element).closest<HTMLAnchorElement>('#filter a');
  if (!chosen || event.metaKey || event.ctrlKey || event.shiftKey) return;
  event.preventDefault();
  document.querySelector('#filter [aria-current]')?.removeAttribute('aria-current');
  chosen.setAttribute('aria-current', 'true');
  history.replaceState(null, '', chosen.href);
  void refresh().then((shown) => {
    if (!shown) location.reload();
  });
}

function revealChosenClass(): void {
  const chosen = document.querySelector<HTMLElement>('#filter [aria-current]');
  const filter = chosen?.parentElement;
  if (filter) filter.scrollLeft = chosen.offsetLeft - (filter.clientWidth - chosen.offsetWidth) / 2;
}

function reportHeightToEmbeddingSite(): void {
  const report = (): void => {
    const message: FrameHeight = {
      studioScheduleHeight: Math.ceil(document.body.getBoundingClientRect().height),
    };
    parent.postMessage(message, '*');
  };
  new ResizeObserver(report).observe(document.body);
  addEventListener('message', ({ data }) => {
    if (data === HEIGHT_REQUEST) report();
  });
}

followChanges(streamAddress);
revealChosenClass();
markCurrentWeek();
addEventListener('scroll', markCurrentWeek, { passive: true });
addEventListener(REDRAWN, markCurrentWeek);
addEventListener('hashchange', markCurrentWeek);
addEventListener('click', filterInPlace);
if (parent !== window) reportHeightToEmbeddingSite();
