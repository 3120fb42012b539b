import { accountApi, bookingApi, classApi, paymentApi, sessionApi } from '@studio/core';
import { expect, it } from 'vitest';

import { addClassToday, TODAY, useTestServer } from '../../testing';

const server = await useTestServer();

it('reads details as people type them, and ignores derived fields', async () => {
  const { api } = await server.signUp();
  const body = {
    name: '  Jo  Pilates ',
    timezone: 'america/new york',
    currency: 'usd',
    country: 'us',
    credit_balance: 999,
  };
  expect(await api(accountApi.updateStudio, { body })).toMatchObject({
    name: 'Jo Pilates',
    timezone: 'America/New_York',
    currency: 'USD',
    country: 'US',
    credit_balance: 20,
  });
});

it.each([
  { timezone: 'Mars/Olympus' },
  { currency: 'pounds' },
  { currency: 'ZZZ' },
  { country: 'XX' },
  { name: ' ' },
  { public_slug: 'a/b' },
])('refuses %o by name', async (body) => {
  const { api } = await server.signUp();
  await expect(api(accountApi.updateStudio, { body })).rejects.toHaveProperty([
    'fields',
    ...Object.keys(body),
  ]);
});

it('keeps the wall-clock time of sessions yet to start when the zone changes', async () => {
  const { api } = await server.signUp();
  const { sessions, session } = await addClassToday(api);
  await api(accountApi.updateStudio, { body: { timezone: 'America/New_York' } });
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({
    start_time: '18:00',
    starts_at: `${TODAY}T23:00:00.000Z`,
  });
  const past = sessions.filter(({ date }) => date < TODAY);
  for (const { id, starts_at } of past)
    expect(await api(sessionApi.get, { id })).toMatchObject({ starts_at });
});

it('keeps typed figures when the currency changes, until the first payment', async () => {
  const { api } = await server.signUp();
  const { template, session } = await addClassToday(api, { enrolled: 1, drop_in_price: '8.00' });
  await api(accountApi.updateStudio, { body: { currency: 'JPY' } });
  expect(await api(classApi.get, { id: template.id })).toMatchObject({
    drop_in_price: '8',
    term_price: '84',
  });
  await api(accountApi.updateStudio, { body: { currency: 'KWD' } });
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ drop_in_price: '8.000' });

  for (const { id, owed } of (await api(bookingApi.list, { query: {} })).items) {
    expect(owed).toBe('84.000');
    await api(paymentApi.record, { body: { ref_id: id, amount: owed, method: 'cash' } });
  }
  await expect(api(accountApi.updateStudio, { body: { currency: 'GBP' } })).rejects.toMatchObject({
    status: 409,
  });
});

it("turns a studio's name, typed as the link, into one", async () => {
  const { api } = await server.signUp();
  const body = { public_slug: ' Zoë’s Pilates & Barre ' };
  expect((await api(accountApi.updateStudio, { body })).public_slug).toBe('zoes-pilates-barre');
});

it('never passes a slug to another studio, even after its account is deleted', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const take = (api: typeof first.api, public_slug: string): Promise<unknown> =>
    api(accountApi.updateStudio, { body: { public_slug } });
  await take(first.api, 'Hall Pilates');
  await take(first.api, 'barn-pilates');
  await expect(take(second.api, 'hall-pilates')).rejects.toHaveProperty('fields.public_slug');
  expect(await take(first.api, 'hall-pilates')).toMatchObject({
    public_url: `${server.url}/public/hall-pilates`,
  });
  await first.api(accountApi.deleteStudio);
  await expect(take(second.api, 'barn-pilates')).rejects.toHaveProperty('fields.public_slug');
});
