import { type FrameHeight, HEIGHT_REQUEST } from '../protocol';
import { filterInPlace, matchAddress, revealChosenClass } from './filter';
import { REDRAWN } from './refresh';
import { followChanges } from './stream';
import { jumpWithinFrame, markCurrentWeek } from './week-jumps';

function streamAddress(version: string): string {
  const [slug = '', under = ''] = location.pathname.split('/').slice(2);
  const rows = under === 'sessions' ? '' : `&rows=${under || 'page'}`;
  return `/public/${slug}/events?since=${version}${rows}`;
}

/** Selects it too, for where the clipboard is closed to the page, as it is in a frame. */
function copyFeedAddress({ target }: MouseEvent): void {
  const [button, feed] = ['copy', 'feed'].map((id) => document.getElementById(id));
  if (!button || !feed || target !== button) return;
  getSelection()?.selectAllChildren(feed);
  const copy = async (): Promise<void> => navigator.clipboard.writeText(feed.innerText);
  copy().then(
    () => (button.textContent = 'Copied'),
    () => (button.textContent = 'Selected'),
  );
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
addEventListener('click', copyFeedAddress);
addEventListener('popstate', matchAddress);
if (parent !== window) {
  reportHeightToEmbeddingSite();
  addEventListener('click', jumpWithinFrame);
}
