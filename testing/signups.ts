import {
  accountApi,
  type Form,
  formApi,
  type RequestOutcome,
  type Sent,
  signupApi,
  type SignupRequest,
  type StudioChanges,
} from '@studio/core';

import { type Api, sendJson } from './api-caller';

/** Switches the studio's schedule on, and gives its address. */
export async function publish(api: Api, changes: StudioChanges = {}): Promise<string> {
  const studio = await api(accountApi.updateStudio, { body: { public_enabled: true, ...changes } });
  return studio.public_url;
}

/** Publishes the schedule, and gives the sign-up form that its buttons lead to. */
export async function publishForm(api: Api): Promise<Form> {
  await publish(api);
  const [form] = (await api(formApi.list, { query: {} })).items;
  if (!form) throw new Error('The studio has no sign-up form.');
  return form;
}

export type Filling = Partial<Sent<typeof formApi.submit>['body']>;

/** Submits a form as Zoë Marsden, unless told otherwise. */
export function fillIn(
  api: Api,
  { slug }: Form,
  filling: Filling = {},
): Promise<{ status_url?: string }> {
  const zoe = { first_name: 'Zoë', last_name: 'Marsden', phone: '07700 900123' };
  return api(formApi.submit, { slug, body: { ...zoe, ...filling } });
}

export async function pendingRequests(api: Api): Promise<SignupRequest[]> {
  return (await api(signupApi.list, { query: { status: 'pending' } })).items;
}

export async function statusOf({ status_url }: { status_url?: string }): Promise<RequestOutcome> {
  const reply = await sendJson('GET', String(status_url), {
    headers: { accept: 'application/json' },
  });
  return (reply as { status: RequestOutcome }).status;
}
