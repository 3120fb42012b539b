import { addMs, type Client, clientApi, DAY_MS, type Form, formApi } from '@studio/core';
import { describe, expect, it } from 'vitest';

import { addClient, type Api, fillIn, publishForm, START, useTestServer } from '../../testing';
import { MAX_ADDED_PER_ADDRESS } from './address-limit';

const server = await useTestServer();

async function clientsOf(api: Api): Promise<Client[]> {
  return (await api(clientApi.list, { query: { limit: 500 } })).items;
}

async function post({ url, slug }: Form, values: Record<string, string>): Promise<string> {
  const body = new URLSearchParams(values);
  const response = await fetch(new URL(`/forms/${slug}/submit`, url), { method: 'POST', body });
  return `${response.status} ${await response.text()}`;
}

describe('a personal link filled in under another first name', () => {
  const mother = { first_name: 'Jane', last_name: 'Hall', phone: '+447700900111' };
  const daughter = { first_name: 'Mia', last_name: 'Hall', phone: '+447700900222' };

  async function linked(): Promise<{ api: Api; form: Form; token: string }> {
    const { api } = await server.signUp();
    const form = await publishForm(api);
    const body = { client_id: (await addClient(api, mother)).id };
    const { url } = await api(formApi.personalLink, { id: form.id, body });
    return { api, form, token: String(new URL(url).searchParams.get('token')) };
  }

  it('is another person over JSON', async () => {
    const { api, form, token } = await linked();
    await fillIn(api, form, { ...daughter, token, same_person: true } as object);
    const clients = await clientsOf(api);
    expect(clients).toMatchObject([mother, daughter]);
    const { items } = await api(formApi.listResponses, { query: {} });
    expect(items).toMatchObject([{ client_id: clients[1]?.id }]);
  });

  it.each([
    ['No', [mother, daughter]],
    ['Yes', [daughter]],
  ])('asks on the page, without giving the name away: %s', async (same_person, expected) => {
    const { api, form, token } = await linked();
    const asked = await post(form, { ...daughter, token });
    expect(asked).toMatch(/^422.*name="same_person"/s);
    expect(asked).not.toContain('Jane');
    expect(await clientsOf(api)).toMatchObject([mother]);

    expect(await post(form, { ...daughter, token, same_person })).toContain('Thank you');
    expect(await clientsOf(api)).toMatchObject(expected);
  });
});

it("a parent books a child under the child's name and her own number", async () => {
  const { api } = await server.signUp();
  const form = await publishForm(api);
  const jane = await addClient(api, { first_name: 'Jane', phone: '07700 900111' });
  const booking = { first_name: 'Mia', phone: '07700 900111', guardian: 'Jane Hall' };
  expect(await (await fetch(form.url)).text()).toContain('Who is coming?');
  await post(form, booking);
  await post(form, { ...booking, last_name: '', email: 'jane@example.com' });
  expect(await clientsOf(api)).toMatchObject([
    jane,
    { first_name: 'Mia', phone: jane.phone, notes: 'Parent or carer: Jane Hall' },
  ]);
});

it('knows a client by number however the name is punctuated', async () => {
  const { api } = await server.signUp();
  await addClient(api, { first_name: 'Mary-Jane', last_name: 'O’Brien', phone: '07700 900123' });
  await fillIn(api, await publishForm(api), { first_name: 'mary jane', last_name: 'obrien' });
  expect(await clientsOf(api)).toHaveLength(1);
});

it('a closed form takes nothing until it is opened, and the schedule uses an open one', async () => {
  const { api, studio } = await server.signUp();
  const form = await publishForm(api);
  expect(form.open).toBe(true);
  await api(formApi.update, { id: form.id, body: { open: false } });
  expect(await api(formApi.update, { id: form.id, body: { title: 'Join' } })).toMatchObject({
    open: false,
  });
  await expect(fillIn(api, form)).rejects.toMatchObject({ status: 409, code: 'form_closed' });
  expect(await post(form, { first_name: 'Mia' })).toMatch(/^409.*This form is closed/s);
  const page = await (await fetch(form.url)).text();
  expect([page.includes('This form is closed'), page.includes('<form')]).toEqual([true, false]);

  const next = await api(formApi.create, { body: { title: 'New', kind: 'signup', fields: [] } });
  const schedule = await fetch(`${server.url}/public/${studio.public_slug}`);
  expect(await schedule.text()).toContain(next.slug);

  await api(formApi.update, { id: form.id, body: { open: true } });
  await fillIn(api, form);
  expect(await clientsOf(api)).toHaveLength(1);
});

it('refuses an address that has added 100 clients, in that studio and for a day', async () => {
  const [{ api }, other] = [await server.signUp(), await server.signUp()];
  const form = await publishForm(api);
  await fillIn(api, form);
  await fillIn(api, form, { email: 'known@example.com' });
  for (let n = 1; n < MAX_ADDED_PER_ADDRESS; n++)
    await fillIn(api, form, { last_name: `Bot ${n}` });

  for (const last_name of ['Marsden', 'Stranger']) {
    await expect(fillIn(api, form, { last_name })).rejects.toMatchObject({
      status: 429,
      limit: MAX_ADDED_PER_ADDRESS,
    });
  }
  await fillIn(other.api, await publishForm(other.api));
  await server.travelTo(addMs(START, 1.1 * DAY_MS));
  await fillIn(api, form, { last_name: 'Stranger' });
  expect(await clientsOf(api)).toHaveLength(MAX_ADDED_PER_ADDRESS + 1);
}, 60_000);

it('moves answers that were put on the wrong client', async () => {
  const { api } = await server.signUp();
  const form = await publishForm(api);
  const [son, mother] = [await addClient(api), await addClient(api)];
  const { id } = await api(formApi.saveResponse, {
    body: { form_id: form.id, client_id: son.id, answers: {} },
  });
  await api(formApi.moveResponse, { id, body: { client_id: mother.id } });
  const { items } = await api(formApi.listResponses, { query: {} });
  expect(items).toMatchObject([{ id, client_id: mother.id }]);
});
