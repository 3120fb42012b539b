import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row: 0 is ink and 255 is paper. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Box {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

export const PAPER = 255;

export function isInk(page: Bitmap, index: number): boolean {
  return (page.pixels[index] ?? PAPER) < 170;
}

export async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function toImage({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}
