import { refresh } from './refresh';

/** The query of the filter that the page shows, or is fetching. */
let shownQuery = location.search;

/** If the download fails, the browser loads the address as it would have. */
export function matchAddress(): void {
  if (location.search === shownQuery) return;
  shownQuery = location.search;
  void refresh().then((shown) => {
    if (!shown) location.reload();
  });
}

export function filterInPlace(event: MouseEvent): void {
  const chosen = (event.target as Element).closest<HTMLAnchorElement>('#filter a');
  if (!chosen || event.metaKey || event.ctrlKey || event.shiftKey) return;
  event.preventDefault();
  document.querySelector('#filter [aria-current]')?.removeAttribute('aria-current');
  chosen.setAttribute('aria-current', 'true');
  history.replaceState(null, '', chosen.href);
  matchAddress();
}

export function revealChosenClass(): void {
  const chosen = document.querySelector<HTMLElement>('#filter [aria-current]');
  const filter = chosen?.parentElement;
  if (filter) filter.scrollLeft = chosen.offsetLeft - (filter.clientWidth - chosen.offsetWidth) / 2;
}
