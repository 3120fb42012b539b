import {
  clientApi,
  formApi,
  LOW_CONFIDENCE,
  MAX_SCAN_BYTES,
  MAX_SCAN_PIXELS,
  type ScannedField,
} from '@studio/core';
import { times } from 'lodash-es';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { createFakeReader } from '../../gateways/form-reader/fake';
import { type TestServer, useTestServer } from '../../testing';
import { photoOfForm } from '../../testing/paper-form';
import { MAX_SCANS_WAITING } from './queue';

const fakeAnswer = vi.fn<() => Promise<Record<string, ScannedField>>>();
const log = vi.fn();

const real = await useTestServer();
const faked = await useTestServer({
  adjust: (environment) => ({
    ...environment,
    log,
    gateways: { ...environment.gateways, formReader: createFakeReader(fakeAnswer) },
  }),
});

function blankImage(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

const blank = await blankImage(40, 40);

function upload(image: Buffer, name = 'image'): FormData {
  const body = new FormData();
  body.set(name, new Blob([new Uint8Array(image)]), 'form.jpg');
  return body;
}

async function scan(
  server: TestServer,
  token: string,
  body: FormData | string | Blob | null,
  query = '',
): Promise<{ status: number; body: unknown }> {
  const response = await fetch(`${server.url}/scan${query}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function sure(value: string): unknown {
  return { value, confidence: expect.toSatisfy((level) => level >= LOW_CONFIDENCE) as unknown };
}

describe('with the default reader', () => {
  it('acceptance check 10: a photo of a filled form gives a draft, and nothing is saved', async () => {
    const { api, token } = await real.signUp();
    const form = await api(formApi.create, {
      body: {
        title: 'Health',
        kind: 'intake',
        fields: [
          { key: 'born', label: 'Date of birth', type: 'date' },
          { key: 'injuries', label: 'Any injuries?', type: 'text' },
          { key: 'pregnant', label: 'Are you pregnant?', type: 'yes_no' },
          { key: 'goals', label: 'Your goals', type: 'text' },
        ],
      },
    });
    const photo = await photoOfForm(
      [
        { label: 'Full name:', answer: 'Helen Carter' },
        { label: 'Mobile:', answer: '07700 900123' },
        { label: 'E-mail:', answer: 'helen@example.com' },
        { label: 'Date of birth:', answer: '23/04/1988' },
        { label: 'Any injuries?', answer: 'Sore left knee' },
        { label: 'Your goals:', answer: '' },
        { label: 'Are you pregnant?', answer: 'no', choice: 'box_first' },
        { label: 'May we text you?', answer: 'yes', choice: 'box_first' },
        { label: 'Emergency contact' },
        { label: 'Name:', answer: 'Tom Reid' },
        { label: 'Phone:', answer: '07700 900001' },
      ],
      { turn: 272, side: 4000 },
    );
    // As a phone held upright saves it: on its side, with a note of which way is up.
    const fromPhone = await sharp(photo).withMetadata({ orientation: 6 }).toBuffer();

    expect(await scan(real, token, upload(fromPhone), `?form_id=${form.id}`)).toEqual({
      status: 200,
      body: {
        form_id: form.id,
        fields: {
          first_name: sure('Helen'),
          last_name: sure('Carter'),
          phone: sure('+447700900123'),
          email: sure('helen@example.com'),
          born: sure('1988-04-23'),
          injuries: sure('Sore left knee'),
          pregnant: sure('no'),
          goals: { value: '', confidence: 0 },
        },
      },
    });
    expect((await api(clientApi.list, { query: {} })).items).toEqual([]);
    expect((await api(formApi.listResponses, { query: {} })).items).toEqual([]);
  });

  it('gives an empty draft for a picture of something else', async () => {
    const { token } = await real.signUp();
    const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
    const gravel = sharp({
      create: { width: 1500, height: 2000, channels: 3, background: 'grey', noise },
    });
    for (const image of [blank, await gravel.jpeg().toBuffer()]) {
      expect(await scan(real, token, upload(image))).toMatchObject({
        status: 200,
        body: { fields: { first_name: { value: '', confidence: 0 } } },
      });
    }
  });
});

describe('with any reader', () => {
  it("asks the first intake form's questions, checks the values and drops consent", async () => {
    const { api, token } = await faked.signUp();
    await api(formApi.create, { body: { title: 'Later', kind: 'intake', fields: [] } });
    const { items } = await api(formApi.list, { query: {} });
    fakeAnswer.mockResolvedValue({
      phone: { value: '0770', confidence: 1 },
      sms_opt_in: { value: 'yes', confidence: 1 },
    });

    const { body } = await scan(faked, token, upload(blank));
    expect(body).toMatchObject({
      form_id: items.find((form) => form.kind === 'intake')?.id,
      fields: { phone: { value: '0770', confidence: 0.4 } },
    });
    expect(body).not.toHaveProperty('fields.sms_opt_in');
  });

  it("does not find another studio's form", async () => {
    const [owner, other] = [await faked.signUp(), await faked.signUp()];
    const [form] = (await owner.api(formApi.list, { query: {} })).items;
    const answer = await scan(faked, other.token, upload(blank), `?form_id=${form?.id ?? ''}`);
    expect(answer.status).toBe(404);
  });

  it.each([
    ['text', upload(Buffer.from('Name: Helen'))],
    ['an empty file', upload(Buffer.alloc(0))],
    ['a drawing', upload(Buffer.from('<svg width="9" height="9"></svg>'))],
    ['half an image', upload(blank.subarray(0, blank.length - 40))],
    ['another field', upload(blank, 'photo')],
    ['no file', new FormData()],
    [
      'broken multipart',
      new Blob(['--x\r\nnonsense'], { type: 'multipart/form-data; boundary=x' }),
    ],
    ['a plain body', 'image'],
    ['no body', null],
  ])('refuses %s', async (_, body) => {
    const { token } = await faked.signUp();
    expect(await scan(faked, token, body)).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid', fields: { image: expect.any(String) as unknown } } },
    });
  });

  it('refuses too many bytes or pixels, naming the limit', async () => {
    const { token } = await faked.signUp();
    for (const [image, limit] of [
      [Buffer.alloc(MAX_SCAN_BYTES + 1), MAX_SCAN_BYTES],
      [Buffer.alloc(2 * MAX_SCAN_BYTES), MAX_SCAN_BYTES],
      [await blankImage(8000, 6500), MAX_SCAN_PIXELS],
    ] as const) {
      expect(await scan(faked, token, upload(image))).toMatchObject({
        status: 413,
        body: { error: { code: 'too_large', limit } },
      });
    }
  });

  it('says when the reader fails, and reads the next photo', async () => {
    const { token } = await faked.signUp();
    fakeAnswer.mockRejectedValueOnce(new Error('Down')).mockResolvedValue({});
    expect(await scan(faked, token, upload(blank))).toMatchObject({
      status: 502,
      body: { error: { code: 'scan_failed' } },
    });
    expect(log).toHaveBeenCalledOnce();
    expect((await scan(faked, token, upload(blank))).status).toBe(200);
  });

  it("gives a retry the reading that was under way, and never another studio's", async () => {
    const [{ token }, other] = [await faked.signUp(), await faked.signUp()];
    fakeAnswer.mockClear().mockResolvedValue({ first_name: { value: 'Ada', confidence: 1 } });
    const [first, retry] = await Promise.all(times(2, () => scan(faked, token, upload(blank))));
    expect([retry, await scan(faked, token, upload(blank))]).toEqual([first, first]);
    expect(fakeAnswer).toHaveBeenCalledTimes(1);
    await scan(faked, other.token, upload(blank));
    expect(fakeAnswer).toHaveBeenCalledTimes(2);
  });

  it('refuses past a full queue, and holds up no write meanwhile', async () => {
    const { api, token } = await faked.signUp();
    let finish = (): void => undefined;
    fakeAnswer.mockReturnValue(
      new Promise((resolve) => {
        finish = () => {
          resolve({});
        };
      }),
    );

    const scans = times(MAX_SCANS_WAITING + 1, async (n) =>
      scan(faked, token, upload(await blankImage(50 + n, 40))),
    );
    expect(await Promise.race(scans)).toMatchObject({
      status: 429,
      body: { error: { code: 'rate_limited', limit: MAX_SCANS_WAITING } },
    });
    await api(clientApi.create, { body: { first_name: 'Ada' } });
    finish();
    const answered = (await Promise.all(scans)).filter(({ status }) => status === 200);
    expect(answered).toHaveLength(MAX_SCANS_WAITING);
  });
});
