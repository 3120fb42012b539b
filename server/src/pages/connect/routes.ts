import formBody from '@fastify/formbody';
import { credentials, field, mcpScopes } from '@studio/core';
import { pick } from 'lodash-es';

import { sendCode, spendCode } from '../../features/accounts/codes';
import { checkPassword } from '../../features/accounts/passwords';
import { studioOwnedBy } from '../../features/accounts/studio';
import { OAUTH_PATHS } from '../../features/assistants/addresses';
import {
  type AccessRequest,
  answerAccessRequest,
  readAccessRequest,
} from '../../features/assistants/oauth';
import { requireRoomToConnect } from '../../features/assistants/tokens';
import { rateGuard } from '../../http/limits';
import { Refusal, unauthorized } from '../../refusal';
import type { Services } from '../../services';
import { isTicked, type Posted, postedIn } from '../form/posted';
import type { RenderedPage } from '../frame/document';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { connectPage, type Step } from './connect-page';

const SIGN_IN_RATE = { max: 120, minutes: 1 };

/** A page to show, or the assistant's address to return to. */
type Outcome = { page: RenderedPage; status: number } | { location: string };

/** The id of the studio whose owner this is, if it can take another connection. */
async function signIn(services: Services, posted: Posted): Promise<string> {
  const read = credentials.safeParse(posted);
  if (read.error) throw unauthorized(read.error.issues[0]?.message ?? '');
  const { email, code, password = '' } = read.data;
  await (code === undefined
    ? checkPassword(services, email, password)
    : spendCode(services, email, code));
  const studio = await studioOwnedBy(services.store.shared, email);
  if (!studio) throw unauthorized(`No studio belongs to ${email}. Set one up in the app first.`);
  await requireRoomToConnect(services.store.scope(studio));
  return studio.id;
}

async function takeStep(
  services: Services,
  asking: AccessRequest,
  posted: Posted,
): Promise<Outcome> {
  const { action } = posted;
  const proof = posted.password === undefined ? 'code' : 'password';
  // A code or a password is never written back into the page.
  const values = pick(posted, 'email', ...mcpScopes);
  const show = (step: Step, problems: Posted = {}, status = 422): Outcome => ({
    page: connectPage({ asking, step, entries: { values, problems } }),
    status: Object.keys(problems).length > 0 ? status : 200,
  });

  if (action === 'deny') return { location: await answerAccessRequest(services, asking, null) };
  try {
    if (action === 'code' || action === 'password') {
      const email = field.email.safeParse(posted.email);
      if (email.error) return show('email', { email: email.error.issues[0]?.message });
      if (action === 'code') await sendCode(services, email.data);
      // Anything that writes is hers to tick.
      Object.assign(values, { email: email.data, read: 'yes' });
      return show(action);
    }
    if (action !== 'allow') return show('email');
    const scopes = mcpScopes.filter((scope) => isTicked(posted[scope]));
    if (scopes.length === 0) return show(proof, { scopes: 'Allow at least one thing.' });
    const studioId = await signIn(services, posted);
    return { location: await answerAccessRequest(services, asking, { studioId, scopes }) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const step = action === 'allow' ? proof : 'email';
    return show(step, { [step]: error.message }, error.status === 401 ? 422 : error.status);
  }
}

/** Her proof travels with her yes, so there is no session for another site to ride on. */
export const connectRoutes: PageRoutes = async (app, services) => {
  await app.register(formBody);
  app.route({
    method: ['GET', 'POST'],
    url: OAUTH_PATHS.authorize,
    schema: { hide: true },
    bodyLimit: 4096,
    onRequest: rateGuard(app, services, SIGN_IN_RATE),
    async handler({ query, body }, reply) {
      const outcome = await takeStep(services, readAccessRequest(services, query), postedIn(body));
      return 'page' in outcome
        ? sendPage(reply, outcome.page, outcome.status)
        : reply.header('cache-control', 'no-store').redirect(outcome.location, 303);
    },
  });
};
