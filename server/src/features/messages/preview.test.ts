import {
  accountApi,
  type Audience,
  bookingApi,
  classApi,
  clientApi,
  type Message,
  messageApi,
  type MessagePreview,
  sessionApi,
} from '@studio/core';
import { expect, test } from 'vitest';

import {
  addClassToday,
  addClient,
  addClients,
  type Api,
  publish,
  sellPack,
  useTestServer,
} from '../../testing';
import { addFamily, addWillingClients, chosen, consentToAll } from '../../testing/messaging';

const server = await useTestServer();

function preview(api: Api, audience: Audience, more?: Partial<Message>): Promise<MessagePreview> {
  return api(messageApi.preview, { body: { channel: 'sms', audience, body: 'Hello', ...more } });
}

async function namesIn(api: Api, audience: Audience): Promise<string[]> {
  const { recipients, excluded } = await preview(api, audience);
  return [...recipients, ...excluded].map(({ name }) => name).sort();
}

test('acceptance check 7: of 10 clients, 2 with no phone, an SMS has 8 recipients and 2 excluded', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 10);
  const phoneless = clients.slice(0, 2);
  for (const { id } of phoneless) await api(clientApi.update, { id, body: { phone: null } });

  const result = await preview(api, chosen(clients));

  expect(result.recipient_count).toBe(8);
  expect(result.recipients).toHaveLength(8);
  expect(result.excluded).toMatchObject(
    phoneless.map(({ id }) => ({ client_id: id, reason: 'no_phone' })),
  );
});

test('each channel needs its own consent and its own contact detail', async () => {
  const { api } = await server.signUp();
  const body = { first_name: 'Amy', phone: '07700 900123', sms_opt_in: true, email_opt_in: true };
  const audience = chosen([await api(clientApi.create, { body })]);

  expect((await preview(api, audience)).recipients).toMatchObject([{ to: '+447700900123' }]);
  expect((await preview(api, audience, { channel: 'whatsapp' })).excluded).toMatchObject([
    { reason: 'no_consent' },
  ]);
  expect((await preview(api, audience, { channel: 'email' })).excluded).toMatchObject([
    { reason: 'no_email' },
  ]);
});

test('class, term, session and tag audiences hold the right people', async () => {
  const { api } = await server.signUp();
  const { term, template, session, sessions } = await addClassToday(api, { enrolled: 2 });
  const visitor = await api(clientApi.create, { body: { first_name: 'Zoe', tags: ['Back Care'] } });
  const leaver = await api(clientApi.create, { body: { first_name: 'Yan', tags: ['back care'] } });
  const place = { type: 'drop_in', session_id: session.id } as const;
  await api(bookingApi.create, { body: { ...place, client_id: visitor.id } });
  await api(bookingApi.create, { body: { ...place, client_id: leaver.id } });
  await api(clientApi.remove, { id: leaver.id });
  const enrolled = ['Amy Adams', 'Ben Brook'];

  expect(await namesIn(api, { type: 'class', id: template.id })).toEqual([...enrolled, 'Zoe']);
  expect(await namesIn(api, { type: 'term', id: term.id })).toEqual([...enrolled, 'Zoe']);
  expect(await namesIn(api, { type: 'session', id: session.id })).toEqual([...enrolled, 'Zoe']);
  expect(await namesIn(api, { type: 'session', id: sessions[3]?.id ?? '' })).toEqual(enrolled);
  expect(await namesIn(api, { type: 'tag', tag: ' BACK  care' })).toEqual(['Zoe']);
  expect((await preview(api, chosen([leaver]))).excluded).toMatchObject([{ reason: 'deleted' }]);

  await api(sessionApi.cancel, { id: session.id });
  expect(await namesIn(api, { type: 'session', id: session.id })).toEqual([...enrolled, 'Zoe']);
  expect(await namesIn(api, { type: 'class', id: template.id })).toEqual(enrolled);
});

test('a class leaves out past drop-ins, and once ended keeps those who lost a session', async () => {
  const { api } = await server.signUp();
  const { term, template, sessions } = await addClassToday(api, { enrolled: 1 });
  for (const [first_name, week] of Object.entries({ Past: 1, Tonight: 2, Next: 3, Withdrawn: 3 })) {
    const { id: client_id } = await addClient(api, { first_name });
    const { id } = await api(bookingApi.create, {
      body: { client_id, type: 'drop_in', session_id: sessions[week]?.id },
    });
    if (first_name === 'Withdrawn') await api(bookingApi.cancel, { id });
  }
  const audience = { type: 'class', id: template.id } as const;

  expect(await namesIn(api, audience)).toEqual(['Amy Adams', 'Next', 'Tonight']);
  expect(await namesIn(api, { type: 'term', id: term.id })).toContain('Past');

  await api(classApi.end, { id: template.id });
  expect(await namesIn(api, audience)).toEqual(['Amy Adams', 'Next', 'Tonight']);
});

test("placeholders are filled for each client, and a client's own text is left alone", async () => {
  const { api, studio } = await server.signUp();
  const { template, session, clients } = await addClassToday(api, { enrolled: 2 });
  await consentToAll(api, clients);
  await api(clientApi.update, { id: clients[1]?.id ?? '', body: { first_name: '{link}' } });
  await api(sessionApi.update, { id: session.id, body: { start_time: '19:15' } });
  const body = '{ First_Name }: {class}, {date}, {time}. {studio} {link}';
  const rest = `Pilates, Wednesday 10 February, 19:15. My studio ${studio.public_url}`;

  for (const audience of [
    { type: 'session', id: session.id },
    { type: 'class', id: template.id },
  ] as const) {
    const { recipients, reusable_body } = await preview(api, audience, { body });
    expect(recipients.map((each) => each.body)).toEqual([`Amy: ${rest}`, `{link}: ${rest}`]);
    expect(reusable_body).toBe(
      '{ First_Name }: Pilates, Wednesday 10 February, 19:15. {studio} {link}',
    );
  }
});

test("a class's day is named, and so is a cancelled session that {date} passes over", async () => {
  const { api } = await server.signUp();
  const { template, session } = await addClassToday(api);
  const audience = { type: 'class', id: template.id } as const;
  const dated = { body: 'No {class} on {date}' };
  expect(await preview(api, audience, dated)).toMatchObject({
    audience_when: 'Wednesdays, 18:00',
    cancelled_before_date: null,
  });

  await api(sessionApi.cancel, { id: session.id });

  expect(await preview(api, audience, dated)).toMatchObject({
    cancelled_before_date: 'Wednesday 10 February',
    group_body: 'No Pilates on Wednesday 17 February',
  });
  expect((await preview(api, audience)).cancelled_before_date).toBeNull();
});

test.each([
  ['From {studio}', { copy_count: 2, group_body: 'From My studio', unpaired_brace: false }],
  ['Hi {first_name', { copy_count: 2, unpaired_brace: true }],
  ['Hi first_name} from {{studio}}', { unpaired_brace: true }],
  ['Hi {first_name}', { copy_count: 4, group_body: null, unpaired_brace: false }],
  ['{amount}', { copy_count: 2, group_body: null }],
  ['{my_link}', { copy_count: 4, group_body: null }],
])('"%s" to four clients on two numbers', async (body, findings) => {
  const { api } = await server.signUp();
  const found = await preview(api, chosen(await addFamily(api)), { body });
  expect(found).toMatchObject({ recipient_count: 4, ...findings });
});

test('a link to a schedule that is switched off is flagged', async () => {
  const { api } = await server.signUp();
  const audience = chosen(await addClients(api, 1));

  expect((await preview(api, audience, { body: '{link}' })).link_is_off).toBe(true);
  await publish(api);
  expect((await preview(api, audience, { body: '{link}' })).link_is_off).toBe(false);
});

test.each([
  ['Hi {surname}', '{surname} is not a placeholder'],
  ['See you at {time}', '{time} cannot be filled in'],
  ['  ', 'Write a message'],
  ['x'.repeat(2001), 'at most 2000'],
])('a body that will not do is a field error (%#)', async (body, problem) => {
  const { api } = await server.signUp();
  await expect(preview(api, { type: 'tag', tag: 'any' }, { body })).rejects.toMatchObject({
    status: 422,
    fields: { body: expect.stringContaining(problem) as string },
  });
});

test("another studio's class, session, term or client is not found", async () => {
  const theirs = await addClassToday((await server.signUp()).api);
  const { api } = await server.signUp();
  const audiences: Audience[] = [
    { type: 'class', id: theirs.template.id },
    { type: 'session', id: theirs.session.id },
    { type: 'term', id: theirs.term.id },
    chosen(theirs.clients),
  ];
  for (const audience of audiences) {
    await expect(preview(api, audience)).rejects.toMatchObject({ status: 404 });
  }
});

test('a reminder says what each client owes, and how to pay once that is set', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 2);
  await sellPack(api, String(clients[0]?.id), 10, { price: '1200.50' });
  const reminder = { body: '{amount} is due. {how_to_pay}' };
  await expect(preview(api, chosen(clients), reminder)).rejects.toThrow('in Settings');

  await api(accountApi.updateStudio, { body: { how_to_pay: 'Cash, or {amount} by transfer' } });
  const { recipients } = await preview(api, chosen(clients), reminder);
  expect(recipients.map(({ body }) => body)).toEqual([
    '£1,200.50 is due. Cash, or {amount} by transfer',
    '£0.00 is due. Cash, or {amount} by transfer',
  ]);
});
