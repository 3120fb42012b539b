import { studioPhotoApi } from '@studio/core';
import sharp from 'sharp';

export function plainPicture(background: string, width = 400, height = 300): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

/** Grain in every pixel, so it compresses worse than any real photo. */
export function grainyPicture(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 256, height: 256, channels: 3, background: 'grey', noise } })
    .jpeg({ quality: 100 })
    .toBuffer();
}

export function putPhoto(origin: string, token: string, image: Buffer): Promise<Response> {
  const { method, path } = studioPhotoApi.set;
  const body = new FormData();
  body.set('image', new Blob([new Uint8Array(image)]), 'photo');
  return fetch(origin + path, { method, body, headers: { authorization: `Bearer ${token}` } });
}
