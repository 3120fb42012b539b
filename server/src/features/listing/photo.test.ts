import { accountApi, MAX_PHOTO_BYTES, publicApi, studioPhotoApi } from '@studio/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { grainyPicture, plainPicture, putPhoto } from '../../../../testing/photos';
import { useTestServer } from '../../testing';

const server = await useTestServer();

async function arrange() {
  const { api, token, studio } = await server.signUp();
  await api(accountApi.updateStudio, { body: { public_enabled: true } });
  const html = async () => (await fetch(studio.public_url)).text();
  return {
    api,
    html,
    upload: (image: Buffer) => putPhoto(server.url, token, image),
    feed: () => api(publicApi.schedule, { slug: studio.public_slug }),
    address: async () => server.url + String(/<img src="([^"]+)"/.exec(await html())?.[1]),
  };
}

async function download(url: string): Promise<Buffer> {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test('the worst of photos is stored small, square and without its metadata', async () => {
  const { upload, address, feed, html } = await arrange();
  const noise = await sharp(await grainyPicture())
    .withExif({ IFD0: { Artist: 'Secret Name' }, IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg({ quality: 100 })
    .toBuffer();
  expect(noise.includes('Secret Name')).toBe(true);
  expect((await upload(noise)).status).toBe(200);

  const preview = String((await feed()).studio.photo_url);
  const [small, large] = [await download(await address()), await download(preview)];
  expect(small.length).toBeLessThan(30_000);
  expect(await sharp(small).metadata()).toMatchObject({ format: 'webp', width: 256, height: 256 });
  expect(await sharp(large).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 640 });
  for (const copy of [small, large]) expect((await sharp(copy).metadata()).exif).toBeUndefined();
  expect(await html()).toContain(`property="og:image" content="${preview}"`);
});

test('a wide logo is kept whole, and a photo fills its square', async () => {
  const { upload, address } = await arrange();
  const cornerGreen = async (width: number) => {
    await upload(await plainPicture('red', width, 200));
    return (
      await sharp(await download(await address()))
        .raw()
        .toBuffer()
    )[1];
  };
  expect(await cornerGreen(900)).toBeGreaterThan(240);
  expect(await cornerGreen(300)).toBeLessThan(15);
});

test('a photo leaves its address when it is replaced, switched off or removed', async () => {
  const { api, upload, address, html } = await arrange();
  await upload(await plainPicture('red'));
  const first = await address();
  await upload(await plainPicture('blue'));
  const second = await address();
  const statuses = () => Promise.all([first, second].map(async (url) => (await fetch(url)).status));
  expect(await statuses()).toEqual([404, 200]);

  await api(accountApi.updateStudio, { body: { public_enabled: false } });
  expect(await statuses()).toEqual([404, 404]);
  expect((await api(studioPhotoApi.get)).data_url).toMatch(/^data:image\/webp;base64,/);

  await api(accountApi.updateStudio, { body: { public_enabled: true } });
  await api(studioPhotoApi.remove);
  expect(await statuses()).toEqual([404, 404]);
  expect(await html()).not.toContain('<img');
  expect(await api(studioPhotoApi.get)).toEqual({ data_url: null });
});

test('what is no photo is refused, and the old one stays', async () => {
  const { api, upload } = await arrange();
  const whole = await plainPicture('red');
  await upload(whole);
  const before = await api(studioPhotoApi.get);

  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const image of [drawing, Buffer.from('text'), whole.subarray(0, whole.length / 2)]) {
    const response = await upload(image);
    expect(response.status).toBe(422);
    expect(await response.text()).toContain('"image"');
  }
  expect((await upload(Buffer.alloc(MAX_PHOTO_BYTES + 1))).status).toBe(413);
  expect(await api(studioPhotoApi.get)).toEqual(before);
});
