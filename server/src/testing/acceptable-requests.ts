import {
  accountApi,
  addDays,
  bookingApi,
  clientApi,
  type Endpoint,
  formApi,
  messageApi,
  paymentApi,
  seatApi,
  signupApi,
} from '@studio/core';
import { merge, omit } from 'lodash-es';
import sharp from 'sharp';

import { addClass, addClient, addDraftTerm, TODAY } from '../../../testing/arrange';
import { createFakeReader } from '../gateways/form-reader/fake';
import { createReceiptVerifier } from '../gateways/receipts/verifier';
import type { Environment } from '../services';
import { type Ids, type SampleRequest, sampleRequests } from './contract-samples';
import { createTestAppStore, createTestPlayStore } from './store-receipts';
import type { TestAccount } from './test-server';

type Furnished = TestAccount & { ids: Ids };
type Fix = (request: SampleRequest) => SampleRequest;

const [apple, play] = [await createTestAppStore(), createTestPlayStore()];
const image = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'white' } })
  .png()
  .toBuffer();

/** Takes every store's receipts, reads forms at once, and leaves WhatsApp to the phone. */
export function withEveryRouteOpen(environment: Environment): Environment {
  const gateways = {
    messaging: omit(environment.gateways.messaging, 'whatsapp'),
    receipts: createReceiptVerifier({ local: true, appStore: apple.config, play: play.config }),
    formReader: createFakeReader(() => Promise.resolve({})),
  };
  return { ...environment, gateways: { ...environment.gateways, ...gateways } };
}

/** Replaces these parts of a sample. Null leaves one out. */
function changed(changes: object): Fix {
  return (request) =>
    JSON.parse(
      JSON.stringify(merge({}, request, changes), (_, value: unknown) => value ?? undefined),
    ) as SampleRequest;
}

function uploading(name: string, content: Buffer | string, query?: SampleRequest['query']): Fix {
  const upload = new FormData();
  upload.set(name, new Blob([new Uint8Array(Buffer.from(content))]), 'upload');
  return (request) => ({ ...request, query: query ?? request.query, upload });
}

const bodyOf = (request: SampleRequest) => request.body as Record<string, unknown>;
const weekly = changed({ body: { changes: { date: null } } });
const flaggable = changed({ body: { kind: 'signup', fields: [{ flag: false }] } });

async function unusedClass({ api }: Furnished): Promise<string> {
  return (await addClass(api, await addDraftTerm(api))).template.id;
}

async function fromThePhone({ api, ids }: Furnished) {
  const client_ids = [String(ids.client)];
  await api(clientApi.recordConsent, { body: { client_ids, whatsapp_opt_in: true } });
  return api(messageApi.send, {
    body: { channel: 'whatsapp', body: 'Hi', audience: { type: 'manual', client_ids } },
  });
}

/** What each route needs beyond a well-formed request and a studio with one of everything. */
const NEEDS: Record<string, (studio: Furnished) => Fix | Promise<Fix>> = {
  'POST /auth/verify': async ({ api, studio }) => {
    await api(accountApi.setPassword, { body: { password: 'long enough' } });
    return changed({ body: { email: studio.owner_email, code: null } });
  },
  'POST /bookings': ({ ids }) => changed({ body: { make_up: false, session_id: ids.instead } }),
  'POST /bookings/:id/move': async ({ api, ids }) => {
    const body = {
      type: 'drop_in',
      client_id: String(ids.other),
      session_id: ids.instead,
    } as const;
    return changed({ id: (await api(bookingApi.create, { body })).id, body: { class_id: null } });
  },
  'PATCH /classes/:id': () => changed({ body: { date: null } }),
  'DELETE /classes/:id': async (studio) => changed({ id: await unusedClass(studio) }),
  'DELETE /terms/:id': async ({ api }) => changed({ id: (await addDraftTerm(api)).id }),
  'POST /terms/:id/copy': () => changed({ body: { end_date: addDays(TODAY, 60) } }),
  'POST /timetable/effects': () => (request) =>
    'changes' in bodyOf(request) && 'class_id' in bodyOf(request) ? weekly(request) : request,
  'POST /billing/refund-quote': async (studio) => {
    const unused = changed({ body: { class_id: await unusedClass(studio) } });
    return (request) => {
      if (!('class_id' in bodyOf(request))) return request;
      return 'changes' in bodyOf(request) ? weekly(request) : unused(request);
    };
  },
  'POST /billing/quote': ({ ids }) =>
    changed({ body: { path: `/bookings/${String(ids.booking)}/cancel` } }),
  'POST /billing/receipts': async ({ studio }) => {
    const signed: Record<string, unknown> = {
      app_store: await apple.receipt(studio.id),
      play: play.receipt(studio.id),
    };
    return (request) => ({
      body: signed[String(bodyOf(request).store)] ?? request.body,
    });
  },
  'POST /billing/app-store-notifications': async ({ studio }) =>
    changed({ body: await apple.notification('REFUND', await apple.receipt(studio.id)) }),
  'POST /clients/import-file': () =>
    uploading('file', 'Name\nAda King', { columns: 'name', unnamed: 'true' }),
  'PUT /studio/photo': () => uploading('image', image),
  'POST /scan': () => uploading('image', image),
  'POST /forms': () => flaggable,
  'PATCH /forms/:id': () => flaggable,
  'DELETE /forms/:id': async ({ api }) =>
    changed({
      id: (await api(formApi.create, { body: { title: 'Spare', kind: 'intake', fields: [] } })).id,
    }),
  'POST /forms/:slug/submit': async ({ api, ids }) => {
    const { url } = await api(formApi.personalLink, {
      id: String(ids.form),
      body: { client_id: String(ids.client) },
    });
    return changed({ body: { token: new URL(url).searchParams.get('token') } });
  },
  'POST /messages/batches': async ({ api, ids }) => {
    await api(clientApi.update, { id: String(ids.client), body: { tags: ['sample'] } });
    await api(clientApi.recordConsent, {
      body: { client_ids: [String(ids.enrolled)], sms_opt_in: true },
    });
    return changed({ body: { recipient_count: null, resend_of: null } });
  },
  'POST /messages/batches/:id/hand-off': async (studio) =>
    changed({ id: (await fromThePhone(studio)).id }),
  'POST /messages/deliveries/:id/confirm': async (studio) =>
    changed({ id: (await fromThePhone(studio)).deliveries[0]?.id }),
  'POST /notices/:id/draft': async ({ api }) => {
    const client_ids = (await api(clientApi.list, { query: {} })).items.map(({ id }) => id);
    await api(clientApi.recordConsent, { body: { client_ids, sms_opt_in: true } });
    return changed({});
  },
  'POST /refunds': async ({ api, ids }) => {
    await api(paymentApi.record, {
      body: { ref_id: String(ids.pack), amount: 50, method: 'cash' },
    });
    return changed({});
  },
  'POST /sessions/:id/away': ({ ids }) =>
    changed({ body: { client_id: ids.enrolled, booking_id: null, instead: null } }),
  'POST /sessions/:id/back': async ({ api, ids }) => {
    const body = { client_id: String(ids.enrolled) };
    await api(seatApi.away, { id: String(ids.session), body });
    return changed({ body });
  },
  'POST /clients/:id/away': ({ ids }) => changed({ id: ids.enrolled }),
  'POST /clients/:id/pack-places': ({ ids }) => changed({ body: { session_ids: [ids.instead] } }),
  'POST /signup-requests': ({ ids }) => changed({ body: { client_id: ids.other } }),
  'POST /signup-requests/:id/accept': async ({ api, ids }) => {
    const body = { client_id: (await addClient(api)).id, session_id: ids.session };
    return changed({ id: (await api(signupApi.create, { body })).id });
  },
};

export function needsArranging({ method, path }: Endpoint): boolean {
  return `${method} ${path}` in NEEDS;
}

/** Requests that the endpoint accepts, once this has arranged what they need. */
export async function acceptableRequests(
  endpoint: Endpoint,
  studio: Furnished,
): Promise<SampleRequest[]> {
  const fix = await NEEDS[`${endpoint.method} ${endpoint.path}`]?.(studio);
  return sampleRequests(endpoint, studio.ids).map((request) => fix?.(request) ?? request);
}
