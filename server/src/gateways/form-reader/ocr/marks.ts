import { range } from 'lodash-es';

import { type Bitmap, type Box, isInk, PAPER } from './bitmap';

/** What answers a yes/no question without being text. */
export interface Mark extends Box {
  kind: 'empty_box' | 'ticked_box' | 'ring';
}

/** Ink that hangs together. */
interface Blob extends Box {
  indexes: number[];
}

const SMALLEST_LETTER = 10;
const SMALLEST_BOX = 17;
const LARGEST_MARK = 170;

/** A page of close print has about half as many. Carpet or gravel has far more. */
const MOST_BLOBS = 12_000;

function findBlobs(page: Bitmap): Blob[] {
  const { width } = page;
  const steps = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const seen = new Uint8Array(page.pixels.length);
  const blobs: Blob[] = [];

  for (let start = 0; start < seen.length && blobs.length <= MOST_BLOBS; start++) {
    if (seen[start] || !isInk(page, start)) continue;
    const blob = { indexes: [start], x0: Infinity, y0: Infinity, x1: 0, y1: 0 };
    seen[start] = 1;
    for (const index of blob.indexes) {
      blob.x0 = Math.min(blob.x0, index % width);
      blob.x1 = Math.max(blob.x1, index % width);
      blob.y0 = Math.min(blob.y0, Math.floor(index / width));
      blob.y1 = Math.max(blob.y1, Math.floor(index / width));
      for (const step of steps) {
        if (seen[index + step] || !isInk(page, index + step)) continue;
        seen[index + step] = 1;
        blob.indexes.push(index + step);
      }
    }
    blobs.push(blob);
  }
  return blobs;
}

function inkShare(page: Bitmap, { x0, y0, x1, y1 }: Box): number {
  let inked = 0;
  for (let y = y0; y <= y1; y++) {
    for (let x = x0; x <= x1; x++) if (isInk(page, y * page.width + x)) inked++;
  }
  return inked / ((x1 - x0 + 1) * (y1 - y0 + 1));
}

function inset({ x0, y0, x1, y1 }: Box, share: number): Box {
  const dx = Math.round((x1 - x0) * share);
  const dy = Math.round((y1 - y0) * share);
  return { x0: x0 + dx, y0: y0 + dy, x1: x1 - dx, y1: y1 - dy };
}

/** Looks for four straight sides, as a tick often spills over them. */
function asTickBox(page: Bitmap, blob: Blob): Mark | null {
  const { x0, y0, x1, y1 } = blob;
  const side = Math.max(SMALLEST_BOX, 0.55 * Math.min(x1 - x0, y1 - y0));
  const rows = range(y0, y1 + 1).filter(
    (y) => inkShare(page, { x0, x1, y0: y, y1: y }) * (x1 - x0) >= side,
  );
  const columns = range(x0, x1 + 1).filter(
    (x) => inkShare(page, { y0, y1, x0: x, x1: x }) * (y1 - y0) >= side,
  );
  const box = {
    x0: Math.min(...columns),
    y0: Math.min(...rows),
    x1: Math.max(...columns),
    y1: Math.max(...rows),
  };
  const [wide, tall] = [box.x1 - box.x0, box.y1 - box.y0];
  if (wide < SMALLEST_BOX || tall < SMALLEST_BOX || Math.abs(wide - tall) > 0.15 * tall) {
    return null;
  }

  const sides = [
    (depth: number): Box => ({ ...box, y0: box.y0 + depth, y1: box.y0 + depth }),
    (depth: number): Box => ({ ...box, y0: box.y1 - depth, y1: box.y1 - depth }),
    (depth: number): Box => ({ ...box, x0: box.x0 + depth, x1: box.x0 + depth }),
    (depth: number): Box => ({ ...box, x0: box.x1 - depth, x1: box.x1 - depth }),
  ];
  const isSolid = (line: Box): boolean => inkShare(page, line) > 0.9;
  if (!sides.every((at) => (isSolid(at(0)) || isSolid(at(1))) && !isSolid(at(4)))) return null;
  // The bowl of a large "d" or "D" also has four sides, but not four corners.
  const corners = [box.x0, box.x1 - 1].flatMap((x) =>
    [box.y0, box.y1 - 1].map((y) => ({ x0: x, y0: y, x1: x + 1, y1: y + 1 })),
  );
  if (corners.some((corner) => inkShare(page, corner) === 0)) return null;
  if (inkShare(page, inset(box, 0.22)) > 0.06) return { ...box, kind: 'ticked_box' };
  return sizeOf(blob) < 1.2 * tall ? { ...box, kind: 'empty_box' } : null;
}

/** A thin loop with other ink, a word, in its middle. */
function asRing(page: Bitmap, blob: Blob): Mark | null {
  const { x0, y0, x1, y1 } = blob;
  if (x1 - x0 < 45 || y1 - y0 < 32) return null;
  const isLoop = blob.indexes.every((index) => {
    const x = (2 * (index % page.width) - x0 - x1) / (x1 - x0);
    const y = (2 * Math.floor(index / page.width) - y0 - y1) / (y1 - y0);
    return Math.hypot(x, y) > 0.65;
  });
  return isLoop && inkShare(page, inset(blob, 0.27)) > 0.1
    ? { x0, y0, x1, y1, kind: 'ring' }
    : null;
}

function erase(page: Bitmap, blob: Blob): void {
  // A pixel wider than the ink, to take its grey edge too.
  for (const index of blob.indexes) {
    for (const at of [index - page.width, index, index + page.width]) {
      page.pixels[at - 1] = page.pixels[at] = page.pixels[at + 1] = PAPER;
    }
  }
}

function sizeOf(blob: Blob): number {
  return Math.max(blob.x1 - blob.x0, blob.y1 - blob.y0);
}

/** The usual size of a letter, in pixels, whichever way up the page is. Zero if it has none. */
export function letterSize(page: Bitmap): number {
  const sizes = findBlobs(page)
    .map(sizeOf)
    .filter((size) => size >= SMALLEST_LETTER)
    .sort((one, other) => one - other);
  return sizes[Math.floor(sizes.length / 2)] ?? 0;
}

/** Specks in a row, unlike a full stop or the dot of an "i", which stand alone. */
function dottedLines(page: Bitmap, blobs: Blob[]): Blob[] {
  const specks = blobs.filter((blob) => blob.y1 - blob.y0 < 6 && sizeOf(blob) < 14);
  const starts = new Uint8Array(page.pixels.length);
  const startOf = (speck: Blob): number => speck.y0 * page.width + speck.x0;
  for (const speck of specks) starts[startOf(speck)] = 1;

  return specks.filter((speck) => {
    let inRow = 0;
    for (let dy = -1; dy <= 1; dy++) {
      const at = startOf(speck) + dy * page.width;
      for (let dx = -80; dx <= 80; dx++) inRow += starts[at + dx] ?? 0;
    }
    return inRow >= 5;
  });
}

/**
 * Finds tick boxes and rings. Rubs out those and dotted lines, so that only text is left.
 * Null for a picture too speckled to be a form, which Tesseract would labour over.
 */
export function liftMarks(page: Bitmap): Mark[] | null {
  const blobs = findBlobs(page);
  if (blobs.length > MOST_BLOBS) return null;
  for (const dot of dottedLines(page, blobs)) erase(page, dot);
  return blobs.flatMap((blob) => {
    if (sizeOf(blob) < SMALLEST_BOX || sizeOf(blob) > LARGEST_MARK) return [];
    const mark = asTickBox(page, blob) ?? asRing(page, blob);
    if (mark) erase(page, blob);
    return mark ?? [];
  });
}
