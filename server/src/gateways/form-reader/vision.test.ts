import Fastify from 'fastify';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { readSettings } from '../../settings';
import { formReaderFrom } from './choose';
import type { Question, Readings } from './reader';

const QUESTIONS: Question[] = [
  { key: 'pregnant', label: 'Are you pregnant?', type: 'yes_no' },
  { key: 'age', label: 'Age', type: 'number' },
];

let reply = { status: 200, content: '' };
let refused: string | undefined;
let seen: { authorization: string | undefined; body: unknown };

const mock = Fastify().post('/v1/chat/completions', (request, response) => {
  seen = { authorization: request.headers.authorization, body: request.body };
  if (refused && refused in (request.body as object)) return response.code(400).send({});
  return response.code(reply.status).send({ choices: [{ message: { content: reply.content } }] });
});
const origin = await mock.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => mock.close());

function read(content: string, { status = 200, path = '/v1' } = {}): Promise<Readings> {
  reply = { status, content };
  const reader = formReaderFrom(
    readSettings({ VISION_URL: origin + path, VISION_MODEL: 'reader-1', VISION_KEY: 'secret' }),
  );
  return reader.read(Buffer.from('photo'), QUESTIONS);
}

it.each(['/v1', '/v1/', '/v1/chat/completions'])(
  'sends the photo and schema to %s',
  async (path) => {
    const readings = await read('{"first_name":{"value":"Ada","confidence":0.9}}', { path });

    expect([...readings]).toEqual([['first_name', { value: 'Ada', confidence: 0.9 }]]);
    expect(JSON.stringify(seen.body)).toContain('Are you pregnant?');
    expect(seen).toMatchObject({
      authorization: 'Bearer secret',
      body: {
        model: 'reader-1',
        messages: [{ content: [{}, { image_url: { url: 'data:image/jpeg;base64,cGhvdG8=' } }] }],
        response_format: {
          type: 'json_schema',
          json_schema: {
            schema: { required: ['first_name', 'last_name', 'phone', 'email', 'pregnant', 'age'] },
          },
        },
      },
    });
  },
);

it('keeps what is usable of a loose answer, and nothing that was not asked', async () => {
  const answer = {
    first_name: 'Ada',
    phone: { value: null, confidence: 1 },
    pregnant: { value: false, confidence: 1 },
    age: { value: 36, confidence: 95 },
    sms_opt_in: { value: 'yes', confidence: 1 },
  };
  expect(Object.fromEntries(await read(JSON.stringify(answer)))).toEqual({
    pregnant: { value: 'no', confidence: 1 },
    age: { value: '36', confidence: 0 },
  });
});

it.each(['max_tokens', 'temperature'])(
  'reads fenced JSON from a server that refuses %s',
  async (name) => {
    refused = name;
    onTestFinished(() => void (refused = undefined));
    const readings = await read('```json\n{"first_name":{"value":"Ada","confidence":0.9}}\n```');
    expect([...readings]).toEqual([['first_name', { value: 'Ada', confidence: 0.9 }]]);
  },
);

it('fails on a refusal or a cut-off answer, without quoting it', async () => {
  await expect(read('{}', { status: 401 })).rejects.toThrow('The vision model answered 401.');
  await expect(read('{"first_name":{"value":"Ada')).rejects.toThrow(
    new Error('The vision model did not answer with a JSON object.'),
  );
});
