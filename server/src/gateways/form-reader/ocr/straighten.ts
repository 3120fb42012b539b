import { SCAN_SIDE } from '@studio/core';
import { maxBy, range } from 'lodash-es';
import sharp from 'sharp';

import { othersFirst } from '../../../steps';
import { type Bitmap, isInk, PAPER, toBitmap, toImage } from './bitmap';
import { letterSize } from './marks';

const MAX_SKEW_DEGREES = 12;
const SAMPLE_STEP = 7;
const MAX_SAMPLES = 20_000;

/** A share of the page. Close print covers about a tenth. */
const MOST_INK = 0.2;

/** In pixels: letters too small to be taken for tick boxes, and the largest that are left alone. */
const SAFE_LETTER = 20;
const LARGEST_LETTER = 28;

/** Divides each pixel by the paper around it, which takes out shadows and the table top. */
export async function evenlyLit(photo: Buffer): Promise<Bitmap> {
  const page = await toBitmap(sharp(photo).resize(SCAN_SIDE, SCAN_SIDE, { fit: 'inside' }));
  const coarse = await toBitmap(toImage(page).resize(200, 200, { fit: 'fill' }).median(7));
  const paper = await toBitmap(toImage(coarse).resize(page.width, page.height, { fit: 'fill' }));

  for (let index = 0; index < page.pixels.length; index++) {
    const around = paper.pixels[index] ?? PAPER;
    // The floor keeps the grain of dark areas from being raised into ink.
    const darkness = (around - (page.pixels[index] ?? PAPER)) / Math.max(around, 100);
    page.pixels[index] = PAPER * Math.min(1, Math.max(0, 1.15 - 1.7 * darkness));
  }
  return page;
}

/** Shrinks a close-up, whose tall letters would otherwise be rubbed out as lines and boxes. */
export async function atPageScale(page: Bitmap): Promise<Bitmap> {
  await othersFirst();
  const size = letterSize(page);
  if (size <= LARGEST_LETTER) return page;
  return toBitmap(toImage(page).resize(Math.ceil((page.width * SAFE_LETTER) / size)));
}

/** Empty for a picture that is blank, or too busy to be paper. */
function sampleInk(page: Bitmap): number[] {
  const ink: number[] = [];
  for (let index = 0; index < page.pixels.length; index += SAMPLE_STEP) {
    if (isInk(page, index)) ink.push(index);
  }
  if (ink.length * SAMPLE_STEP > MOST_INK * page.pixels.length) return [];
  const step = Math.ceil(ink.length / MAX_SAMPLES);
  return ink.filter((_, position) => position % step === 0);
}

/** How sharply the ink falls into rows once the page is turned clockwise by `degrees`. */
function rowSharpness(ink: number[], width: number, degrees: number): number {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const rows = new Int32Array(2 * SCAN_SIDE);
  for (const index of ink) {
    const row = Math.round(((index % width) * sin + (index / width) * cos) / 2) + SCAN_SIDE;
    rows[row] = (rows[row] ?? 0) + 1;
  }
  return rows.reduce((sum, count, row) => sum + (count - (rows[row - 4] ?? 0)) ** 2, 0);
}

/** The clockwise turns that could set the text level, the likeliest first. */
export function levellingTurns(page: Bitmap): number[] {
  const ink = sampleInk(page);
  if (ink.length === 0) return [];
  const sharpest = (angles: number[]): number =>
    maxBy(angles, (angle) => rowSharpness(ink, page.width, angle)) ?? 0;

  const skews = range(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES + 0.5, 0.5);
  const rough = sharpest([0, ...skews, ...skews.map((skew) => skew + 90)]);
  const level = sharpest([rough, ...range(rough - 0.4, rough + 0.5, 0.1)]);
  return [0, 180, 270, 90].map((quarter) => level + quarter);
}

export function turned(page: Bitmap, degrees: number): Promise<Bitmap> {
  return toBitmap(toImage(page).rotate(degrees, { background: 'white' }));
}
