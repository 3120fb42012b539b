import {
  clientApi,
  clientPageApi,
  messageApi,
  MY_LINK_DUMMY,
  type Notice,
  signupApi,
  type SignupRequest,
} from '@studio/core';
import { describe, expect, it } from 'vitest';

import {
  addClassToday,
  type Api,
  fillIn,
  type Filling,
  pendingRequests,
  publishForm,
  useTestServer,
} from '../../testing';
import {
  addWillingClients,
  chosen,
  settled,
  useSmtpServer,
  useWebhookReceiver,
  WEBHOOK_SECRET,
  withRealGateways,
} from '../../testing/messaging';

const LINK = /http:\S+\/me\/[0-9a-f]{32}/;

const mail = await useSmtpServer();
const relay = await useWebhookReceiver();
const withGateways = await useTestServer({
  env: { SMTP_URL: mail.url, WEBHOOK_SECRET, SMS_WEBHOOK_URL: relay.url, DAILY_MESSAGE_LIMIT: '2' },
  adjust: withRealGateways,
});
const withNeither = await useTestServer({ adjust: withRealGateways });

async function asked(api: Api, filling: Filling): Promise<SignupRequest> {
  const { session } = await addClassToday(api, { enrolled: 0 });
  await fillIn(api, await publishForm(api), { ...filling, session_id: session.id });
  const [request] = await pendingRequests(api);
  if (!request) throw new Error('Nothing was asked for.');
  return request;
}

const untold = async (api: Api): Promise<Notice[]> =>
  (await api(clientPageApi.listNotices, { query: {} })).items;
const history = async (api: Api): Promise<{ id: string }[]> =>
  (await api(messageApi.list, { query: {} })).items;
const byEmail = { email: 'zoe@example.com', email_opt_in: true };

describe('a notice through a gateway', () => {
  it('goes by SMTP with a link that the history never holds, and only once', async () => {
    const { api } = await withGateways.signUp();
    const { id } = await asked(api, { ...byEmail, sms_opt_in: true });
    await api(signupApi.accept, { id, body: { notify: true } });
    await api(signupApi.accept, { id, body: { notify: true } });
    const batches = await Promise.all((await history(api)).map((batch) => settled(api, batch)));

    expect(mail.inbox).toHaveLength(1);
    const words = String(mail.inbox[0]?.raw).replaceAll('=\r\n', '');
    expect(words).toContain('you are booked for Pilates on Wed 10 Feb at 18:00.');
    expect(words).toMatch(LINK);
    expect(JSON.stringify(batches)).toContain(MY_LINK_DUMMY);
    expect(JSON.stringify(batches)).not.toMatch(LINK);
    expect([relay.posted, await untold(api)]).toEqual([[], []]);
  });

  it('declines through the relay, with no link', async () => {
    const { api } = await withGateways.signUp();
    const { id } = await asked(api, { sms_opt_in: true });
    await api(signupApi.decline, { id, body: { notify: true } });
    await expect.poll(() => relay.posted).toHaveLength(1);
    expect(relay.posted[0]?.message.body).toMatch(/^Hi Zoë, .*Sorry, I can't offer you Pilates/);
    expect(relay.posted[0]?.message.body).not.toMatch(LINK);
  });

  it('is neither sent nor listed without notify', async () => {
    const { api } = await withGateways.signUp();
    await api(signupApi.accept, { id: (await asked(api, byEmail)).id, body: {} });
    expect([await history(api), await untold(api)]).toEqual([[], []]);
  });

  it('is listed once the gateway refuses it', async () => {
    const { api } = await withGateways.signUp();
    mail.refusals.set(byEmail.email, 550);
    await api(signupApi.accept, { id: (await asked(api, byEmail)).id, body: { notify: true } });
    await expect.poll(() => untold(api)).toMatchObject([{ kind: 'booked', channel: 'email' }]);
  });

  it("is listed once the day's messages are used up", async () => {
    const { api } = await withGateways.signUp();
    const audience = chosen(await addWillingClients(api, 2));
    await settled(
      api,
      await api(messageApi.send, { body: { channel: 'sms', audience, body: 'Hi' } }),
    );
    await api(signupApi.accept, { id: (await asked(api, byEmail)).id, body: { notify: true } });
    expect([(await history(api)).length, (await untold(api)).length]).toEqual([1, 1]);
  });

  it('needs consent', async () => {
    const { api } = await withGateways.signUp();
    const { id, client_id } = await asked(api, { email: byEmail.email });
    await api(signupApi.accept, { id, body: { notify: true } });
    const [notice] = await untold(api);
    expect([notice, await history(api)]).toMatchObject([{ client_id, channel: null }, []]);
    await expect(api(clientPageApi.draftNotice, { id: String(notice?.id) })).rejects.toMatchObject({
      code: 'no_consent',
    });
    await api(clientApi.remove, { id: client_id });
    expect(await untold(api)).toEqual([]);
  });
});

describe('with no gateway', () => {
  it('a notice waits on Today until it is told', async () => {
    const { api } = await withNeither.signUp();
    const request = await asked(api, { sms_opt_in: true });
    await api(signupApi.accept, { id: request.id, body: { notify: true } });
    const listed = await untold(api);
    expect(listed).toMatchObject([{ client_name: 'Zoë Marsden', channel: 'sms' }]);

    const id = String(listed[0]?.id);
    const { to, body } = await api(clientPageApi.draftNotice, { id });
    expect([to, body]).toEqual(['+447700900123', expect.stringMatching(LINK)]);
    await api(clientPageApi.markTold, { id });
    expect(await untold(api)).toEqual([]);
  });

  it('{my_link} is filled in only for the hand-off to the phone, and differs for each', async () => {
    const { api } = await withNeither.signUp();
    const audience = chosen(await addWillingClients(api, 2));
    const body = { channel: 'sms', audience, body: 'Yours: {My link}' } as const;
    const { recipients } = await api(messageApi.preview, { body });
    const { id } = await api(messageApi.send, { body });
    const { items } = await api(messageApi.handOff, { id });
    expect(new Set(items.map((item) => LINK.exec(item.body)?.[0])).size).toBe(2);
    const shown = [...recipients, ...(await api(messageApi.get, { id })).deliveries];
    expect(new Set(shown.map((each) => each.body))).toEqual(new Set([`Yours: ${MY_LINK_DUMMY}`]));
  });
});
