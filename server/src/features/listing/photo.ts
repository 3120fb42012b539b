import { PHOTO_SIDES, type StudioPhoto } from '@studio/core';

import type { Scope } from '../../db/store';
import { invalid } from '../../refusal';
import { sha256 } from '../../secrets';

export type PhotoFormat = keyof typeof PHOTO_SIDES;
type Copies = Record<PhotoFormat, string>;

const MAX_PAGE_BYTES = 28_000;
/** Tried in turn, until the page's copy is small enough. */
const QUALITIES = [85, 60, 30, 5];
/** No camera's pictures are this much wider than tall. */
const LOGO_PROPORTION = 2.3;

/** Squares, upright and with no metadata. A photo is cropped to its subject; a logo is kept whole. */
export async function photoCopies(upload: Buffer): Promise<Copies> {
  const { default: sharp } = await import('sharp');
  const shrunk = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(2 * PHOTO_SIDES.jpg, 2 * PHOTO_SIDES.jpg, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw invalid({ image: 'This picture is damaged. Choose another.' });
    });
  const { width, height, channels } = shrunk.info;
  const picture = sharp(shrunk.data, { raw: { width, height, channels } });
  const isLogo = width > height * LOGO_PROPORTION || !(await picture.stats()).isOpaque;
  const square = (side: number): typeof picture =>
    picture
      .clone()
      .flatten({ background: 'white' })
      .resize(
        side,
        side,
        isLogo ? { fit: 'contain', background: 'white' } : { position: 'attention' },
      );

  let webp: Buffer = Buffer.alloc(0);
  for (const quality of QUALITIES) {
    webp = await square(PHOTO_SIDES.webp).webp({ quality }).toBuffer();
    if (webp.length <= MAX_PAGE_BYTES) break;
  }
  const jpg = await square(PHOTO_SIDES.jpg).jpeg({ quality: 82 }).toBuffer();
  return { webp: webp.toString('base64'), jpg: jpg.toString('base64') };
}

export async function removePhoto({ db }: Scope): Promise<void> {
  await db.deleteFrom('studio_photos').execute();
}

/** Its id follows its content, so browsers may keep it for good. */
export async function savePhoto(scope: Scope, copies: Copies): Promise<void> {
  await removePhoto(scope);
  const id = sha256(copies.jpg).slice(0, 16);
  await scope.db
    .insertInto('studio_photos')
    .values({ ...copies, id })
    .execute();
}

export async function photoId({ db }: Scope): Promise<string | null> {
  return (await db.selectFrom('studio_photos').select('id').executeTakeFirst())?.id ?? null;
}

export async function photoBytes(
  { db }: Scope,
  id: string,
  format: PhotoFormat,
): Promise<Buffer | undefined> {
  const photo = await db.selectFrom('studio_photos').select(['id', format]).executeTakeFirst();
  return photo?.id === id ? Buffer.from(photo[format], 'base64') : undefined;
}

/** For the app, which shows the photo while the schedule is off too. */
export async function ownPhoto({ db }: Scope): Promise<StudioPhoto> {
  const photo = await db.selectFrom('studio_photos').select('webp').executeTakeFirst();
  return { data_url: photo ? `data:image/webp;base64,${photo.webp}` : null };
}
