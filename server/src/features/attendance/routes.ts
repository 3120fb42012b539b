import { attendanceApi } from '@studio/core';

import type { Routes } from '../../http/api';
import { findSession } from '../schedule/sessions';
import { listAttendance, markAttendance } from './marks';
import { registerOf } from './register';

export const attendanceRoutes: Routes = (api) => {
  api.serve(attendanceApi.mark, (scope, { body }) => markAttendance(scope, body));
  api.serve(attendanceApi.list, (scope, { query }) => listAttendance(scope, query));
  api.serve(attendanceApi.register, async (scope, { id }) =>
    registerOf(scope, await findSession(scope, id)),
  );
};
