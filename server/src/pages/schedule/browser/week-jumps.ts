import type { FrameScroll } from '../protocol';

const JUMP_MARGIN = 20;

function topOf(selector: string): number {
  return document.querySelector(selector)?.getBoundingClientRect().top ?? Infinity;
}

/** Lights the jump of the week that has reached the upper part of the screen. None, below the weeks. */
export function markCurrentWeek(): void {
  const jumps = [...document.querySelectorAll<HTMLAnchorElement>('#weeks a')];
  const line = Math.min(innerHeight / 3, 240);
  const atEnd = scrollY > 0 && scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
  // The last weeks may not reach the top, so at the end of the page the one jumped to counts.
  const jumpedTo = atEnd
    ? jumps.find(({ hash }) => hash === location.hash && topOf(hash) >= 0)
    : undefined;
  const current = jumpedTo ?? jumps.filter(({ hash }) => topOf(hash) < line).pop() ?? jumps[0];
  const isBelow = (document.getElementById('sessions')?.getBoundingClientRect().bottom ?? 0) < line;
  for (const jump of jumps) jump.setAttribute('aria-current', String(!isBelow && jump === current));
}

/** A frame fitted to its content has nothing to scroll, so it asks the site around it. */
export function jumpWithinFrame(event: MouseEvent): void {
  const jump = (event.target as Element).closest<HTMLAnchorElement>('a[href^="#"]');
  const section = jump && document.querySelector(jump.hash);
  if (!section) return;
  event.preventDefault();
  section.scrollIntoView();
  // Safari keeps that from reaching a site on another origin.
  if (scrollY > 0) return;
  const message: FrameScroll = { studioScheduleScroll: topOf(jump.hash) - JUMP_MARGIN };
  parent.postMessage(message, '*');
}
