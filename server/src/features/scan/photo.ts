import { MAX_SCAN_PIXELS, SCAN_SIDE } from '@studio/core';

import { invalid, type Refusal, tooLarge } from '../../refusal';

/** Not SVG, which is a drawing program rather than a photo. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

function notAPhoto(): Refusal {
  return invalid({ image: 'This could not be opened. Send a JPEG, PNG or WebP photo.' });
}

/** Looks only at the file's header, so a refusal costs nothing. */
export async function requirePhoto(upload: Buffer): Promise<void> {
  const { default: sharp } = await import('sharp');
  const header =
    upload.length > 0 &&
    (await sharp(upload, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!header || !PHOTO_FORMATS.includes(header.format)) throw notAPhoto();
  if (header.width * header.height > MAX_SCAN_PIXELS) {
    throw tooLarge(`A photo is at most ${MAX_SCAN_PIXELS / 1e6} megapixels.`, MAX_SCAN_PIXELS);
  }
}

/** A small JPEG, the way up that the camera recorded, without its location or other metadata. */
export async function shrinkPhoto(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep clients' forms in memory.
  sharp.cache(false);
  return sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(SCAN_SIDE, SCAN_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92 })
    .toBuffer()
    .catch(() => {
      throw notAPhoto();
    });
}
