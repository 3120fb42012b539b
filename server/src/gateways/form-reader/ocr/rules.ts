import { type Bitmap, isInk, PAPER } from './bitmap';

// In pixels. Each is longer than any stroke of a letter or side of a tick box.
const ACROSS = 80;
const DOWN = 52;

/** Ink this far to both sides of a rule is a letter crossing it. */
const CLEARANCE = 4;

interface Direction {
  lines: number;
  length: number;
  /** Distances in the pixel array to the next pixel along a line, and to the next line. */
  along: number;
  aside: number;
  shortest: number;
}

function rulePixels(page: Bitmap, { lines, length, along, aside, shortest }: Direction): number[] {
  const found: number[] = [];
  for (let line = 0; line < lines; line++) {
    let run = 0;
    for (let step = 0; step <= length; step++) {
      const index = line * aside + step * along;
      if (step < length && isInk(page, index)) {
        run++;
        continue;
      }
      for (let back = 1; run >= shortest && back <= run; back++) {
        const at = index - back * along;
        const crossed = isInk(page, at - CLEARANCE * aside) && isInk(page, at + CLEARANCE * aside);
        if (!crossed) found.push(at);
      }
      run = 0;
    }
  }
  return found;
}

/** Rubs out underlines and answer boxes, which would be read as letters. */
export function eraseRules(page: Bitmap): void {
  const { width, height, pixels } = page;
  const directions = [
    { lines: height, length: width, along: 1, aside: width, shortest: ACROSS },
    { lines: width, length: height, along: width, aside: 1, shortest: DOWN },
  ].map((direction) => ({ aside: direction.aside, found: rulePixels(page, direction) }));

  for (const { aside, found } of directions) {
    for (const at of found) pixels[at - aside] = pixels[at] = pixels[at + aside] = PAPER;
  }
}
