import {
  bookingApi,
  type Client,
  clientPageApi,
  type RequestOutcome,
  signupApi,
  type SignupRequest,
} from '@studio/core';

import type { Api } from '../../../testing/api-caller';
import { addClient } from '../../../testing/arrange';
import { ownPageOf } from '../../../testing/own-page';

type ClientFields = Parameters<typeof addClient>[1];

/** Adds a client, and puts them in the queue for a class or a session. */
export async function queueUp(
  api: Api,
  first_name: string,
  place: { class_id: string } | { session_id: string },
  fields: ClientFields = {},
): Promise<SignupRequest> {
  const { id: client_id } = await addClient(api, { first_name, ...fields });
  return api(signupApi.create, { body: { client_id, ...place } });
}

export async function allRequests(api: Api): Promise<SignupRequest[]> {
  return (await api(signupApi.list, { query: { limit: 500 } })).items;
}

export async function leave(api: Api, client: Client | undefined): Promise<void> {
  const query = { client_id: client?.id, status: 'booked' } as const;
  const [booking] = (await api(bookingApi.list, { query })).items;
  await api(bookingApi.cancel, { id: String(booking?.id), body: {} });
}

export async function untoldKinds(api: Api): Promise<string[]> {
  const { items } = await api(clientPageApi.listNotices, { query: {} });
  return items.map(({ client_name, kind }) => `${client_name} ${kind}`);
}

/** The client's own yes or no. */
export async function clientAnswers(
  api: Api,
  { id, client_id }: Pick<SignupRequest, 'id' | 'client_id'>,
  accept: boolean,
): Promise<RequestOutcome> {
  const page = await ownPageOf(api, { id: client_id });
  return ((await page.answer(id, accept)) as { status: RequestOutcome }).status;
}
