import { addDays, type Day, termApi } from '@studio/core';
import { expect, test } from 'vitest';

import { addActiveTerm, addDraftTerm, type Api, TODAY, useTestServer } from '../../testing';

const server = await useTestServer();

const day = (days: number): Day => addDays(TODAY, days);
const move = (api: Api, id: string, from: number, to: number): Promise<unknown> =>
  api(termApi.update, { id, body: { start_date: day(from), end_date: day(to) } });
const pastItsYear = {
  status: 422,
  fields: { end_date: expect.stringContaining('Start next term') as string },
};

test('moving a term forward stops 365 days after it first ran', async () => {
  const { api } = await server.signUp();
  // It started two weeks ago, but first runs today.
  const { id } = await addActiveTerm(api);
  await move(api, id, 100, 300);
  await server.travelTo(`${day(200)}T09:00:00.000Z`);
  await move(api, id, 201, 365);
  await expect(move(api, id, 201, 366)).rejects.toMatchObject(pastItsYear);
});

test('a draft, or an active term that has not started, moves freely', async () => {
  const { api } = await server.signUp();
  await move(api, (await addDraftTerm(api)).id, 400, 500);
  const { id } = await addActiveTerm(api, { start_date: day(1), end_date: day(60) });
  await move(api, id, 400, 500);
  await move(api, id, -30, 60);
  await expect(move(api, id, 400, 500)).rejects.toMatchObject(pastItsYear);
});
