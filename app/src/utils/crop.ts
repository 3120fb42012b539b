import clamp from 'lodash/clamp';

export interface Size {
  width: number;
  height: number;
}

/** The part of a photo to keep. Each edge is a fraction of the photo, from its left or top. */
export type Crop = Record<'left' | 'right' | 'top' | 'bottom', number>;

export type Corner = readonly ['top' | 'bottom', 'left' | 'right'];

export const WHOLE_PHOTO: Crop = { left: 0, right: 1, top: 0, bottom: 1 };

/** Keeps the corners far enough apart for a thumb to tell them apart. */
const SMALLEST_SIDE = 0.15;

/** Moves a corner by fractions of the photo. It stops at the edge, and short of the others. */
export function dragCorner(crop: Crop, [row, side]: Corner, across: number, down: number): Crop {
  const limits = {
    left: [0, crop.right - SMALLEST_SIDE],
    right: [crop.left + SMALLEST_SIDE, 1],
    top: [0, crop.bottom - SMALLEST_SIDE],
    bottom: [crop.top + SMALLEST_SIDE, 1],
  } as const;
  const moved = (edge: keyof Crop, by: number): number =>
    clamp(crop[edge] + by, limits[edge][0], limits[edge][1]);
  return { ...crop, [side]: moved(side, across), [row]: moved(row, down) };
}

/** In whole pixels, and never past the edge of a photo of this size. */
export function areaOf(crop: Crop, size: Size): Size & { originX: number; originY: number } {
  const originX = Math.floor(crop.left * size.width);
  const originY = Math.floor(crop.top * size.height);
  return {
    originX,
    originY,
    width: Math.floor(crop.right * size.width) - originX,
    height: Math.floor(crop.bottom * size.height) - originY,
  };
}
