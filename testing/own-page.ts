import { clientPageApi, type OwnBooking, type OwnSummary } from '@studio/core';

import { type Api, sendJson } from './api-caller';

/** A client's own page, as a program uses it. */
export interface OwnPage {
  url: string;
  summary: () => Promise<OwnSummary>;
  html: (path?: string) => Promise<string>;
  /** Resolves to `booked`, `pending` or `waiting`. */
  book: (body: OwnBooking) => Promise<string>;
  answer: (request_id: string | undefined, accept: boolean) => Promise<unknown>;
  cancel: (session_id: string) => Promise<unknown>;
  back: (session_id: string) => Promise<unknown>;
}

export async function ownPageOf(api: Api, client: { id: string } | undefined): Promise<OwnPage> {
  const { url } = await api(clientPageApi.link, { id: String(client?.id) });
  const post = (path: string, body: object): Promise<unknown> =>
    sendJson('POST', `${url}/${path}`, { body });
  return {
    url,
    summary: async () => (await sendJson('GET', `${url}/summary.json`)) as OwnSummary,
    html: async (path = '') => (await fetch(url + path)).text(),
    book: async (body) => ((await post('book', body)) as { status: string }).status,
    answer: (request_id, accept) => post('answer', { request_id, accept }),
    cancel: (session_id) => post('cancel', { session_id }),
    back: (session_id) => post('back', { session_id }),
  };
}
