import { classApi, sessionApi, termApi, timetableApi } from '@studio/core';

import { rehearse } from '../db/rehearse';
import type { Routes } from '../http/api';
import { deleteClass, deleteTerm } from '../workflows/deletion';
import { cancelDay, cancelSession, editSession, restoreSession } from '../workflows/sessions';
import { activateTerm, closeTerm, copyTerm } from '../workflows/terms';
import { addClass, editClass, editTerm, endClass, generateSessions } from '../workflows/timetable';
import { cancellationSums, timetableEffects } from '../workflows/timetable-previews';
import { getClass, listClasses } from '../features/schedule/classes';
import { getSession, listSessions } from '../features/schedule/sessions';
import { createTerm, getTerm, listTerms } from '../features/schedule/terms';

export const scheduleRoutes: Routes = (api, { store }) => {
  api.serve(termApi.list, (scope, { query }) => listTerms(scope, query));
  api.serve(termApi.create, (scope, { body }) => createTerm(scope, body));
  api.serve(termApi.get, (scope, { id }) => getTerm(scope, id));
  api.serve(termApi.update, (scope, { id, body }) => editTerm(scope, id, body));
  api.serveAction(termApi.remove, (scope, { id }) => deleteTerm(scope, id));
  api.serve(termApi.activate, (scope, { id }) => activateTerm(scope, id));
  api.serve(termApi.close, (scope, { id, body }) => closeTerm(scope, id, body.compensate));
  api.serve(termApi.copy, (scope, { id, body }) => copyTerm(scope, id, body));

  api.serve(classApi.list, (scope, { query }) => listClasses(scope, query));
  api.serve(classApi.create, (scope, { body }) => addClass(scope, body));
  api.serve(classApi.get, (scope, { id }) => getClass(scope, id));
  api.serve(classApi.update, (scope, { id, body }) => editClass(scope, id, body));
  api.serveAction(classApi.remove, (scope, { id }) => deleteClass(scope, id));
  api.serve(classApi.end, (scope, { id, body }) => endClass(scope, id, body.compensate));

  api.serve(sessionApi.list, (scope, { query }) => listSessions(scope, query));
  api.serve(sessionApi.generate, async (scope, { body }) => ({
    items: await generateSessions(scope, body.term_id),
  }));
  api.serve(sessionApi.get, (scope, { id }) => getSession(scope, id));
  api.serve(sessionApi.update, (scope, { id, body }) => editSession(scope, id, body));
  api.serve(sessionApi.cancel, (scope, { id, body }) => cancelSession(scope, id, body.compensate));
  api.serve(sessionApi.restore, (scope, { id, body }) => restoreSession(scope, id, body));
  api.serve(sessionApi.cancelDay, async (scope, { body }) => ({
    items: await cancelDay(scope, body.date, body.compensate),
  }));

  api.serveUnlocked(timetableApi.sums, ({ studio }, { body }) =>
    rehearse(store, studio.id, (scope) => cancellationSums(scope, body)),
  );
  api.serveUnlocked(timetableApi.effects, ({ studio }, { body }) =>
    rehearse(store, studio.id, (scope) => timetableEffects(scope, body)),
  );
};
