import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';

import { watch } from './pages/schedule/testing/visitor';
import { drainOnClose } from './shutdown';
import { startStandIn } from './stand-in/stand-in';
import { install, publish, sendJson, signUp } from './testing';
import { openStudio } from './workflows/studio';

const BODY = '{"first_name":"Zara"}';

async function connectTo(url: string): Promise<Socket> {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  return socket;
}

/** Resolves once the server has taken up the request, and is waiting for its body. */
async function beginPost(url: string, token = ''): Promise<Socket> {
  const socket = await connectTo(url);
  const head = [
    'POST /clients HTTP/1.1',
    'host: localhost',
    `authorization: Bearer ${token}`,
    'content-type: application/json',
    `content-length: ${BODY.length}`,
    'expect: 100-continue',
  ];
  socket.write(`${head.join('\r\n')}\r\n\r\n`);
  await once(socket, 'data');
  return socket.pause();
}

it('on SIGTERM ends streams and unused connections, and answers a request in flight', async () => {
  const server = await install().start();
  const { api, token } = await signUp(server, 'jo@example.com');
  const { response: stream } = await watch(`${await publish(api)}/events`);
  const unused = await connectTo(server.url);
  const [first, second] = [await beginPost(server.url, token), await beginPost(server.url, token)];

  const stopped = server.stop();
  await Promise.all([once(stream, 'close'), text(unused)]);
  // The second is served only if the first was hung up on before the grace ran out.
  for (const socket of [first, second]) {
    socket.write(BODY);
    expect(await text(socket)).toContain('201 Created');
  }
  await stopped;
});

it('gives up on a request that never finishes arriving', async () => {
  const server = await install().start();
  const stalled = await beginPost(server.url, (await signUp(server, 'jo@example.com')).token);
  await server.stop();
  expect(await text(stalled)).toBe('');
});

it('keeps the database open for a request whose caller has hung up', async () => {
  const steps: string[] = [];
  const app = Fastify();
  drainOnClose(app, () => Promise.resolve(void steps.push('released')));
  app.post('/clients', async () => {
    steps.push('began');
    await once(app.server, 'close');
    await sleep(50);
    return steps.push('finished');
  });
  const socket = await beginPost(await app.listen({ host: '127.0.0.1', port: 0 }));
  socket.write(BODY);
  await expect.poll(() => steps).toEqual(['began']);
  socket.destroy();
  await app.close();
  expect(steps).toEqual(['began', 'finished', 'released']);
});

it('the stand-in refuses the requests that it is delaying, and logs nothing', async () => {
  const log = vi.fn();
  const { app, url } = await startStandIn({ adjust: (environment) => ({ ...environment, log }) });
  await sendJson('POST', `${url}/stand-in/faults`, { body: { mode: 'delay', ms: 600_000 } });
  const delayed = await beginPost(url);
  delayed.write(BODY);
  await app.close();
  expect(await text(delayed)).toContain('503');
  expect(log).not.toHaveBeenCalled();
});

it('takes erasing that it cuts short for no fault', async () => {
  const { app, services } = await startStandIn();
  const { id } = await openStudio(services, 'jo@example.com');
  const erasing = services.store.erase(id);
  await services.store.close();
  await expect(erasing).resolves.toBeUndefined();
  await app.close();
});
