import {
  addMs,
  type Client,
  clientApi,
  DAY_MS,
  type Form,
  formApi,
  type FormResponse,
  HOUR_MS,
  READY_MADE_INTAKE,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { type Api, apiCaller, fillIn, publishForm, START, useTestServer } from '../../testing';

const server = await useTestServer();
const stranger = apiCaller(server.url);
const ANSWERS = { born: '23 April 1990', doctor: 'No', emergency: 'Sam', signature: 'Z Marsden' };

let api: Api;
let form: Form;
beforeEach(async () => {
  ({ api } = await server.signUp());
  form = await publishForm(api);
});

const clients = async (): Promise<Client[]> => (await api(clientApi.list, { query: {} })).items;
const responses = async (): Promise<FormResponse[]> =>
  (await api(formApi.listResponses, { query: {} })).items;
const addIntake = (): Promise<Form> => api(formApi.create, { body: READY_MADE_INTAKE });
const addZoe = (more: Partial<Client> = {}): Promise<Client> =>
  api(clientApi.create, {
    body: { first_name: 'Zoë', last_name: 'Marsden', phone: '+447700900123', ...more },
  });

describe('a submission', () => {
  it('creates a self-registered client, with consent only for the details given', async () => {
    await fillIn(stranger, form, { first_name: ' Zoë ', sms_opt_in: true, email_opt_in: true });
    expect(await clients()).toMatchObject([
      {
        first_name: 'Zoë',
        phone: '+447700900123',
        source: 'self',
        sms_opt_in: true,
        email_opt_in: false,
        whatsapp_opt_in: false,
      },
    ]);
  });

  it('stores clean answers that outlive the form', async () => {
    const intake = await addIntake();
    await fillIn(stranger, intake, { answers: { ...ANSWERS, weekly: '2,5', other: 'dropped' } });
    await api(formApi.update, { id: intake.id, body: { title: 'Changed', fields: [] } });
    await api(formApi.remove, { id: intake.id });
    const [response] = await responses();
    expect(response).toMatchObject({ title: intake.title, fields: intake.fields });
    expect(response?.answers).toEqual({
      ...ANSWERS,
      born: '1990-04-23',
      doctor: false,
      weekly: 2.5,
    });
  });

  it('names every problem at once, and saves nothing', async () => {
    const filling = {
      first_name: ' ',
      phone: '12',
      email: 'zoe',
      answers: { ...ANSWERS, born: '03/04/1990', doctor: null },
    };
    const refusal: unknown = await fillIn(stranger, await addIntake(), filling).catch(
      (error: unknown) => error,
    );
    expect(refusal).toMatchObject({ status: 422 });
    expect(Object.keys((refusal as { fields: object }).fields).sort()).toEqual([
      'answers.born',
      'answers.doctor',
      'email',
      'first_name',
      'phone',
    ]);
    expect(await clients()).toEqual([]);
  });

  it.each([
    ['a phone number', {}],
    ['neither phone nor email', { phone: null }],
  ])('with %s, sent five times at once, makes one client and one response', async (_, filling) => {
    await Promise.all(Array.from({ length: 5 }, () => fillIn(stranger, form, filling)));
    expect([(await clients()).length, (await responses()).length]).toEqual([1, 1]);
  });

  it('keeps two people of one name apart when they give no details', async () => {
    await fillIn(stranger, form, { phone: '', visit: 'one' });
    await fillIn(stranger, form, { phone: '', visit: 'two' });
    expect(await clients()).toHaveLength(2);
  });

  it('keeps an answer that was changed and changed back, and one given again later', async () => {
    const intake = await addIntake();
    for (const doctor of [true, false, true])
      await fillIn(stranger, intake, { answers: { ...ANSWERS, doctor } });
    await server.travelTo(addMs(START, HOUR_MS));
    await fillIn(stranger, intake, { answers: { ...ANSWERS, doctor: true } });
    expect(await responses()).toHaveLength(4);
  });
});

describe('matching a client', () => {
  it('needs the name and a detail, ignores case and accents, and replies the same', async () => {
    const zoe = await addZoe();
    const known = await fillIn(stranger, form, { first_name: 'ZOE', phone: '+44 (0)7700 900123' });
    expect(await clients()).toMatchObject([{ id: zoe.id, first_name: 'Zoë', source: 'self' }]);
    expect(await fillIn(stranger, form, { first_name: 'Tom' })).toEqual(known);
    await fillIn(stranger, form, { phone: '07700 900999' });
    expect(await clients()).toHaveLength(3);
  });

  it('never matches a deleted client', async () => {
    await fillIn(stranger, form);
    await api(clientApi.remove, { id: String((await clients())[0]?.id) });
    await fillIn(stranger, form);
    expect(await clients()).toHaveLength(1);
  });

  it('holds new details for approval, and takes consent only for the one that matched', async () => {
    await addZoe({ email: 'zoe@example.com', whatsapp_opt_in: true });
    await fillIn(stranger, form, {
      email: 'other@example.com',
      sms_opt_in: true,
      email_opt_in: true,
      whatsapp_opt_in: false,
    });
    expect(await clients()).toMatchObject([
      {
        email: 'zoe@example.com',
        pending_email: 'other@example.com',
        pending_phone: null,
        sms_opt_in: true,
        email_opt_in: false,
        whatsapp_opt_in: true,
      },
    ]);
  });

  it('never restores withdrawn consent', async () => {
    const { id } = await addZoe({ sms_opt_in: true, whatsapp_opt_in: true });
    await api(clientApi.update, { id, body: { sms_opt_in: false } });
    await api(clientApi.recordConsent, { body: { client_ids: [id], whatsapp_opt_in: false } });
    await fillIn(stranger, form, { sms_opt_in: true, whatsapp_opt_in: true });
    expect(await clients()).toMatchObject([{ sms_opt_in: false, whatsapp_opt_in: false }]);
  });
});

describe('a personal link', () => {
  async function tokenFor({ id }: Client): Promise<string> {
    const { url } = await api(formApi.personalLink, { id: form.id, body: { client_id: id } });
    return String(new URL(url).searchParams.get('token'));
  }

  it('overwrites the details given and leaves the rest', async () => {
    const token = await tokenFor(await addZoe({ email: 'zoe@example.com' }));
    await fillIn(stranger, form, {
      token,
      last_name: 'Hart',
      phone: '07700 900777',
      email_opt_in: true,
    });
    expect(await clients()).toMatchObject([
      {
        last_name: 'Hart',
        phone: '+447700900777',
        email: 'zoe@example.com',
        email_opt_in: true,
        source: 'self',
      },
    ]);
    const stored = await server.services.store.shared
      .selectFrom('personal_links')
      .selectAll()
      .execute();
    expect(JSON.stringify(stored)).not.toContain(token);
  });

  it('works for 30 days, on its own form only', async () => {
    const token = await tokenFor(await addZoe());
    const refused = {
      status: 422,
      fields: { token: expect.stringContaining('expired') as string },
    };
    await expect(
      fillIn(stranger, await addIntake(), { token, answers: ANSWERS }),
    ).rejects.toMatchObject(refused);
    await server.travelTo(addMs(START, 30 * DAY_MS - HOUR_MS));
    await fillIn(stranger, form, { token });
    await server.travelTo(addMs(START, 30 * DAY_MS + HOUR_MS));
    await expect(fillIn(stranger, form, { token })).rejects.toMatchObject(refused);
  });

  it("is not made for another studio's client", async () => {
    const { api: other } = await server.signUp();
    const theirs = await other(clientApi.create, { body: { first_name: 'Ann' } });
    await expect(tokenFor(theirs)).rejects.toMatchObject({ status: 404 });
  });
});

describe('answers saved by the instructor', () => {
  it('may leave required questions blank', async () => {
    const body = {
      form_id: (await addIntake()).id,
      client_id: (await addZoe()).id,
      answers: { doctor: 'yes' },
    };
    expect((await api(formApi.saveResponse, { body })).answers).toEqual({ doctor: true });
  });

  it('are saved with a new client, or neither is', async () => {
    const body = { id: crypto.randomUUID(), first_name: 'Ann', form_id: (await addIntake()).id };
    const save = (weekly: string): Promise<Client> =>
      api(formApi.addClientWithAnswers, { body: { ...body, answers: { weekly } } });
    await expect(save('lots')).rejects.toHaveProperty(['fields', 'answers.weekly']);
    expect(await clients()).toEqual([]);
    await save('3');
    await save('3');
    expect(await responses()).toMatchObject([{ client_id: body.id, answers: { weekly: 3 } }]);
  });
});

it('keeps one sign-up form for the public schedule', async () => {
  await expect(api(formApi.remove, { id: form.id })).rejects.toMatchObject({
    code: 'last_signup_form',
  });
});
