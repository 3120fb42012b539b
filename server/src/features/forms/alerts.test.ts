import {
  addMs,
  type Alert,
  alertApi,
  attendanceApi,
  clientApi,
  DAY_MS,
  type Form,
  formApi,
  type FormResponse,
  READY_MADE_INTAKE,
} from '@studio/core';
import { omit } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';

import { addClassToday, type Api, useTestServer } from '../../testing';
import { connectAssistant } from '../../testing/assistant';
import { blankDeletedClients } from '../../workflows/blanking';

const server = await useTestServer();
const KNEE = { label: 'Injuries or conditions', answer: 'Left knee' };
const DOCTOR = { label: 'Has a doctor advised you to limit exercise?', answer: true };

let api: Api;
let form: Form;
let amy: string;
let sessionId: string;

beforeEach(async () => {
  ({ api } = await server.signUp());
  const { session, clients } = await addClassToday(api, { enrolled: 2 });
  [amy, sessionId] = [String(clients[0]?.id), session.id];
  form = await api(formApi.create, { body: READY_MADE_INTAKE });
});

function answer(answers: Record<string, unknown>): Promise<FormResponse> {
  return api(formApi.saveResponse, { body: { form_id: form.id, client_id: amy, answers } });
}

async function amysAlerts(): Promise<Alert[] | undefined> {
  const { entries } = await api(attendanceApi.register, { id: sessionId });
  expect(entries[1]?.alerts).toEqual([]);
  return entries[0]?.alerts;
}

function setFlag(key: string, flag: boolean): Promise<Form> {
  const fields = form.fields.map((each) => (each.key === key ? { ...each, flag } : each));
  return api(formApi.update, { id: form.id, body: { fields } });
}

test('a flagged answer is one alert, which no later answer removes', async () => {
  await answer({ doctor: 'yes', pregnant: 'no', injuries: 'Left knee', emergency: 'Sam' });
  await answer({ doctor: 'no', injuries: 'None.' });
  await answer({ injuries: 'Left knee' });
  expect(await amysAlerts()).toHaveLength(2);
  expect(await amysAlerts()).toEqual(expect.arrayContaining([DOCTOR, KNEE]));
});

test('dismissing keeps the answer, outlasts a second flagging, and lets a new answer through', async () => {
  await answer({ doctor: true, injuries: 'Left knee' });
  await answer({ injuries: 'Left knee' });
  for (let again = 0; again < 2; again++) await api(alertApi.dismiss, { id: amy, body: KNEE });
  await setFlag('injuries', false);
  await setFlag('injuries', true);
  expect(await amysAlerts()).toEqual([DOCTOR]);
  expect((await api(formApi.listResponses, { query: {} })).items).toHaveLength(2);

  await api(alertApi.dismiss, { id: amy, body: DOCTOR });
  await answer({ injuries: 'Left knee' });
  expect(await amysAlerts()).toEqual([KNEE]);
});

test('a flag covers earlier answers, and only turning it off takes its alerts away', async () => {
  await setFlag('injuries', false);
  await answer({ injuries: 'Left knee' });
  expect(await amysAlerts()).toEqual([]);
  await setFlag('injuries', true);
  expect(await amysAlerts()).toEqual([KNEE]);
  await setFlag('injuries', false);
  expect(await amysAlerts()).toEqual([]);
  await setFlag('injuries', true);

  // As a program that knows nothing of flags would save it.
  const fields = form.fields.map((question) => omit(question, 'flag'));
  expect((await api(formApi.update, { id: form.id, body: { fields } })).fields).toEqual(
    form.fields,
  );
  await api(formApi.update, { id: form.id, body: { fields: [] } });
  await api(formApi.remove, { id: form.id });
  expect(await amysAlerts()).toEqual([KNEE]);
});

test('only a yes/no or text question can be flagged', async () => {
  await expect(setFlag('born', true)).rejects.toMatchObject({
    status: 422,
    fields: { 'fields.0.flag': expect.stringContaining('yes/no or text') },
  });
});

test('alerts go with their response, and are erased with their client', async () => {
  const { id } = await answer({ injuries: 'Left knee' });
  await answer({ doctor: true });
  await api(formApi.removeResponse, { id });
  await expect(api(formApi.removeResponse, { id })).rejects.toMatchObject({ status: 404 });
  expect((await api(alertApi.list, { query: {} })).items).toEqual([{ ...DOCTOR, client_id: amy }]);
  await api(clientApi.remove, { id: amy });
  expect((await api(alertApi.list, { query: {} })).items).toEqual([]);

  const { store, clock } = server.services;
  await blankDeletedClients(store, addMs(clock(), 31 * DAY_MS));
  const left = store.shared
    .selectFrom('alerts')
    .selectAll()
    .where('studio_id', '=', form.studio_id);
  expect(await left.execute()).toEqual([]);
});

test('an assistant that reads the register sees no alert', async () => {
  await answer({ injuries: 'Left knee' });
  const assistant = await connectAssistant(api);
  const read = JSON.stringify(await assistant.use('session_attendance', { session_id: sessionId }));
  expect(read).toContain('Amy');
  expect(read).not.toMatch(/knee|alert/);
});
