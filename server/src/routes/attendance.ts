import { attendanceApi, registerApi } from '@studio/core';

import type { Routes } from '../http/api';
import { findSession } from '../features/schedule/sessions';
import { listAttendance, markAttendance } from '../features/attendance/marks';
import { registerOf } from '../features/attendance/register';
import { dueBalances, listRegisters, unmarkedSessions } from '../features/attendance/registers';

export const attendanceRoutes: Routes = (api) => {
  api.serve(attendanceApi.mark, (scope, { body }) => markAttendance(scope, body));
  api.serve(attendanceApi.list, (scope, { query }) => listAttendance(scope, query));
  api.serve(attendanceApi.register, async (scope, { id }) =>
    registerOf(scope, await findSession(scope, id)),
  );
  api.serve(registerApi.list, (scope, { query }) => listRegisters(scope, query));
  api.serve(registerApi.unmarked, async (scope) => ({ items: await unmarkedSessions(scope) }));
  api.serve(registerApi.balances, async (scope) => ({ items: await dueBalances(scope) }));
  api.serve(registerApi.clock, ({ now }) => Promise.resolve({ now }));
};
