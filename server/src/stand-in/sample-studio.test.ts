import { accountApi, addDays, attendanceApi, sessionApi, signupApi } from '@studio/core';
import { expect, it } from 'vitest';

import { apiCaller, TODAY, useTestServer } from '../testing';
import { addSampleStudio, SAMPLE_OWNER } from './sample-studio';

const server = await useTestServer();

it('has two classes today, with past registers taken, and a held offer', async () => {
  await addSampleStudio(server);
  const { token } = await apiCaller(server.url)(accountApi.verify, { body: SAMPLE_OWNER });
  const api = apiCaller(server.url, token);

  const today = await api(sessionApi.list, { query: { from: TODAY, to: TODAY } });
  expect(today.items.map(({ name, booked_count }) => [name, booked_count])).toEqual([
    ['Morning Mat', 9],
    ['Pilates Flow', 11],
  ]);
  const register = await api(attendanceApi.register, { id: today.items[0]?.id ?? '' });
  expect(register.entries.map(({ present }) => present)).toEqual(Array(9).fill(null));
  expect((await api(attendanceApi.list, { query: {} })).next_cursor).not.toBeNull();
  const { items } = await api(signupApi.list, { query: { status: 'pending' } });
  expect(items.filter(({ offer }) => offer !== null)).toMatchObject([
    { name: 'Back Care', date: addDays(TODAY, 8) },
  ]);
});
