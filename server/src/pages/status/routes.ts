import { shape, visitorEndpoints } from '@studio/core';

import { studioWithLink } from '../../features/clients/links';
import { readStatus } from '../../features/signups/status-reading';
import { rateGuard } from '../../http/limits';
import { Refusal } from '../../refusal';
import { wayBack } from '../form/visit';
import { keepPrivate } from '../frame/private';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { statusPage } from './status-page';

const GONE = new Refusal(404, {
  code: 'not_found',
  message: 'This link is no longer in use. Ask your instructor about your place.',
});

export const statusRoutes: PageRoutes = (app, services) => {
  const { path, summary, reply: status } = visitorEndpoints.status;
  keepPrivate(app);
  app.get<{ Params: { token: string } }>(
    path,
    {
      onRequest: rateGuard(app, services, { max: 300, minutes: 1 }),
      schema: { summary, security: [], response: { 200: status, '4xx': shape.errorReply } },
    },
    async (request, reply) => {
      const { token } = request.params;
      const scope = await studioWithLink(services.store, 'status_pages', token);
      if (!scope) throw GONE;
      const reading = await readStatus(scope, token);
      if (request.headers.accept?.includes('application/json')) return reading;
      return sendPage(reply, statusPage(scope.studio, reading, wayBack(scope.studio, request)));
    },
  );
};
