import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import {
  type Audience,
  type Channel,
  type Client,
  clientApi,
  creditApi,
  messageApi,
  type MessageBatch,
} from '@studio/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect } from 'vitest';

import type { Api } from '../../../testing/api-caller';
import { addClients } from '../../../testing/arrange';
import { gatewaysFrom } from '../gateways/gateways';
import type { Environment } from '../services';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('a'.repeat(24)).toString('base64')}`;

/** For `adjust`: the gateways that the settings describe, in place of the outbox. */
export function withRealGateways(environment: Environment): Environment {
  return { ...environment, gateways: gatewaysFrom(environment.settings) };
}

export function chosen(clients: Client[]): Audience {
  return { type: 'manual', client_ids: clients.map(({ id }) => id) };
}

export async function consentToAll(api: Api, clients: Client[]): Promise<void> {
  const client_ids = clients.map(({ id }) => id);
  const body = { client_ids, sms_opt_in: true, email_opt_in: true, whatsapp_opt_in: true };
  await api(clientApi.recordConsent, { body });
}

export async function addWillingClients(api: Api, count: number): Promise<Client[]> {
  const clients = await addClients(api, count);
  await consentToAll(api, clients);
  return clients;
}

/** Four willing clients, of whom the first three share a number. */
export async function addFamily(api: Api): Promise<Client[]> {
  const clients = await addClients(api, 4);
  for (const { id } of clients.slice(1, 3)) {
    await api(clientApi.update, { id, body: { phone: clients[0]?.phone } });
  }
  await consentToAll(api, clients);
  return clients;
}

/** Lifts a new studio's daily limit. */
export async function buyCredits(api: Api): Promise<void> {
  const body = { store: 'local', product_id: 'credits_50', transaction_id: randomUUID() } as const;
  await api(creditApi.redeem, { body });
}

export function sendTo(
  api: Api,
  clients: Client[],
  channel: Channel,
  body = 'Hi {first_name}',
): Promise<MessageBatch> {
  return api(messageApi.send, { body: { channel, audience: chosen(clients), body } });
}

/** The batch, once none of its deliveries is queued. */
export async function settled(api: Api, { id }: { id: string }): Promise<MessageBatch> {
  const queued = async (): Promise<number> => (await api(messageApi.get, { id })).counts.queued;
  await expect.poll(queued, { timeout: 100_000, interval: 200 }).toBe(0);
  return api(messageApi.get, { id });
}

interface Posted {
  headers: IncomingHttpHeaders;
  raw: string;
  message: { id: string; to: string; body: string; callback_url: string };
}

interface Receiver {
  url: string;
  posted: Posted[];
  /** The status for each post. It is 200 again at the start of each test. */
  answer: (post: Posted) => number | Promise<number>;
}

/** An operator's relay for SMS and WhatsApp, on loopback. */
export async function useWebhookReceiver(): Promise<Receiver> {
  const receiver: Receiver = { url: '', posted: [], answer: () => 200 };
  const server = createServer((request, response) => {
    text(request)
      .then(async (raw) => {
        const post = { headers: request.headers, raw, message: JSON.parse(raw) as never };
        const provider_id = `relay-${receiver.posted.push(post)}`;
        response.writeHead(await receiver.answer(post)).end(JSON.stringify({ provider_id }));
      })
      .catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  receiver.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
  beforeEach(() => {
    Object.assign(receiver, { posted: [], answer: () => 200 });
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });
  return receiver;
}

interface MailServer {
  url: string;
  inbox: { to: string[]; raw: string }[];
  /** The code with which to refuse an address. Both are emptied at the start of each test. */
  refusals: Map<string, number>;
  /** Runs once a message is in the inbox. It is accepted when this resolves. */
  accept: (to: string[]) => unknown;
  /** How many have been opened in all. */
  connections: number;
}

export async function useSmtpServer(): Promise<MailServer> {
  const inbox: MailServer['inbox'] = [];
  const refusals = new Map<string, number>();
  const accept = (): void => undefined;
  const mail: MailServer = { url: '', inbox, refusals, accept, connections: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      mail.connections += 1;
      done();
    },
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error(`No ${address} here`), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((raw) => {
          inbox.push({ to, raw });
          return mail.accept(to);
        })
        .then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => smtp.close());
  beforeEach(() => {
    inbox.length = 0;
    refusals.clear();
    mail.accept = accept;
  });
  const { port } = smtp.server.address() as AddressInfo;
  mail.url = `smtp://127.0.0.1:${port}`;
  return mail;
}
