function topOf(selector: string): number {
  return document.querySelector(selector)?.getBoundingClientRect().top ?? Infinity;
}

/** Lights the jump of the week that has reached the upper part of the screen. */
export function markCurrentWeek(): void {
  const jumps = [...document.querySelectorAll<HTMLAnchorElement>('#weeks a')];
  const atEnd = scrollY > 0 && scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
  const line = atEnd ? innerHeight : Math.min(innerHeight / 3, 240);
  const reached = jumps.filter(({ hash }) => topOf(hash) < line);
  // The last weeks cannot reach the top, so at the end of the page the one jumped to counts.
  const jumpedTo = atEnd
    ? jumps.find(({ hash }) => hash === location.hash && topOf(hash) >= 0)
    : undefined;
  const current = jumpedTo ?? reached.pop() ?? jumps[0];
  for (const jump of jumps) jump.setAttribute('aria-current', String(jump === current));
}
