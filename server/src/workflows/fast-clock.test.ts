import { addMs, attendanceApi, DAY_MS, termApi } from '@studio/core';
import { expect, it } from 'vitest';

import { addClassToday, START, useTestServer } from '../testing';
import { allRequests, queueUp } from '../testing/waiting';
import { auditStudio } from './audit';

const server = await useTestServer();

it('puts terms, marks and queues right after a clock that was a year fast', async () => {
  const { api, studio } = await server.signUp();
  const { term, template, session, clients } = await addClassToday(api, {
    enrolled: 1,
    capacity: 1,
  });
  const closedByHer = (await addClassToday(api, { enrolled: 0 })).term;
  await api(termApi.close, { id: closedByHer.id, body: {} });
  await queueUp(api, 'Wren', { class_id: template.id });
  const mark = (present: boolean) =>
    api(attendanceApi.mark, {
      body: { session_id: session.id, client_id: String(clients[0]?.id), present },
    });

  await server.travelTo(addMs(START, 365 * DAY_MS));
  await mark(false);
  expect(await api(termApi.get, { id: term.id })).toMatchObject({ status: 'closed' });
  await server.travelTo(START);

  expect(await api(termApi.get, { id: term.id })).toMatchObject({ status: 'active' });
  expect(await api(termApi.get, { id: closedByHer.id })).toMatchObject({ status: 'closed' });
  expect(await mark(true)).toMatchObject({ present: true });
  expect(await allRequests(api)).toMatchObject([{ status: 'pending', waiting: true, position: 1 }]);
  expect(await auditStudio(server.services.store, studio.id)).toEqual([]);
});
