import {
  attendanceApi,
  clientApi,
  contactApi,
  formApi,
  messageApi,
  paymentApi,
  seatApi,
} from '@studio/core';
import { strFromU8, unzipSync } from 'fflate';
import { mapValues, pick } from 'lodash-es';
import papa from 'papaparse';
import { expect, it } from 'vitest';

import { addClassToday, addClient, addClients, sellPack, useTestServer } from '../../testing';
import { previewFile } from '../../testing/spreadsheets';

const server = await useTestServer();

async function download(token: string): Promise<Record<string, Uint8Array>> {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/studio/export`, { headers });
  expect(response.headers.get('content-type')).toBe('application/zip');
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function rowsOf(file: Uint8Array): Record<string, string>[] {
  return papa.parse<Record<string, string>>(strFromU8(file), { header: true, skipEmptyLines: true })
    .data;
}

it("holds every kind of record, as text, and nothing of another studio's", async () => {
  await addClassToday((await server.signUp()).api);
  const { api, token } = await server.signUp();
  const { clients, session, sessions } = await addClassToday(api, { enrolled: 1 });
  const client_id = String(clients[0]?.id);
  await api(clientApi.update, { id: client_id, body: { sms_opt_in: true } });
  await api(attendanceApi.mark, { body: { client_id, session_id: session.id, present: true } });
  await api(seatApi.away, { id: String(sessions[5]?.id), body: { client_id } });
  await api(paymentApi.record, { body: { client_id, amount: 20, method: 'cash' } });
  await sellPack(api, client_id, 10, { sessions_left: 4 });
  const fields = [{ key: 'hurts', label: 'What hurts?', type: 'text' } as const];
  const form = await api(formApi.create, { body: { title: 'Health', kind: 'intake', fields } });
  await api(formApi.saveResponse, {
    body: { client_id, form_id: form.id, answers: { hurts: '=1+1' } },
  });
  const audience = { type: 'manual' as const, client_ids: [client_id] };
  await api(messageApi.send, {
    body: { channel: 'sms', body: 'Hi {first_name} {my_link}', audience },
  });

  const files = mapValues(await download(token), rowsOf);
  const Client = 'Amy Adams';
  expect(files).toMatchObject({
    'clients.csv': [{ 'First name': 'Amy', Phone: "'+447700900000", 'Agreed to SMS': 'yes' }],
    'answers.csv': [{ Client, Question: 'What hurts?', Answer: "'=1+1" }],
    'terms.csv': [{ Term: 'Spring', Status: 'active' }],
    'classes.csv': [{ Class: 'Pilates', Day: 'Wednesday', 'Term price': '84.00' }],
    'bookings.csv': [{ Client, Type: 'term', Price: '84.00', Owed: '64.00' }],
    'attendance.csv': [{ Date: session.date, Mark: 'present' }, { Mark: 'away' }],
    'packs.csv': [{ Sessions: '10', Left: '4' }],
    'make-ups.csv': [{ Client, Used: 'no' }],
    'money.csv': [{ Entry: 'sold' }, { Entry: 'payment', Amount: '20.00' }, { Entry: 'sold' }],
    'payments.csv': [{ Client, For: 'Pilates', Amount: '20.00', Method: 'cash' }],
    'requests.csv': [],
    'messages.csv': [{ Client, Message: expect.stringMatching(/^Hi Amy (?!.*[\da-f]{32})/) }],
    'credit-ledger.csv': [{ Credits: '20' }, { Credits: '-1', Client, Term: 'Spring' }],
  });
  expect(files['sessions.csv']).toHaveLength(sessions.length);
});

it("the clients' file imports again unchanged", async () => {
  const [from, to] = [await server.signUp(), await server.signUp()];
  await addClients(from.api, 25);
  await addClient(from.api, {
    first_name: '=Zoë "Z"',
    last_name: '-O’Brien; Jr, 佐藤',
    phone: '+1 202 555 0143',
    tags: ['a, b', '@home', 'say "hi"'],
    notes: '- knee\n- hip, left',
  });
  await addClient(from.api, { first_name: 'Mary Jane' });
  await from.api(clientApi.remove, { id: (await addClient(from.api)).id });

  const file = (await download(from.token))['clients.csv'] ?? '';
  const { rows } = await previewFile({ url: server.url, token: to.token }, file);
  await to.api(contactApi.import, { body: { contacts: rows } });
  const [before, after] = await Promise.all(
    [from, to].map(async ({ api }) =>
      (await api(clientApi.list, { query: {} })).items.map((client) =>
        pick(client, 'first_name', 'last_name', 'phone', 'email', 'tags', 'notes'),
      ),
    ),
  );
  expect(after).toEqual(before);
});
