import formBody from '@fastify/formbody';
import { normalizeIP } from '@fastify/rate-limit';
import { formApi, shape } from '@studio/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { rateGuard } from '../../http/limits';
import type { RenderedPage } from '../frame/document';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { notFound, Refusal } from '../../refusal';
import { findForm, formAt, type HostedForm } from '../../features/forms/forms';
import { type Circumstances, submitForm } from '../../features/signups/submissions';
import { closedFormPage, deletedFormPage, missingFormPage, sentPage } from './form-page';
import {
  circumstancesOf,
  HONEYPOT,
  isFormPost,
  type Posted,
  postedIn,
  submissionFrom,
} from './posted';
import { blankForm, refusedForm, type Visit, visitTo } from './visit';

const MAX_SUBMISSION_BYTES = 64 * 1024;

// A class of 30 shares one address on the studio's Wi-Fi, and each may need several tries.
const VISIT_RATE = { max: 600, minutes: 1 };
const SUBMIT_RATE = { max: 150, minutes: 10 };

interface AtForm {
  Params: { slug: string };
}
type FormRequest = FastifyRequest<AtForm>;

export const formPageRoutes: PageRoutes = async (app, services) => {
  const { store } = services;
  const countSubmission = rateGuard(app, services, SUBMIT_RATE);
  await app.register(formBody);
  app.addHook('onRequest', rateGuard(app, services, VISIT_RATE));

  function servePage(
    path: string,
    render: (visit: Visit, query: Posted) => RenderedPage | Promise<RenderedPage>,
  ): void {
    app.get<AtForm>(path, { schema: { hide: true } }, async (request, reply) => {
      const hosted = await formAt(store.shared, request.params.slug);
      if (!hosted) return sendPage(reply, missingFormPage(), 404);
      const visit = await visitTo(store.scope(hosted.studio), hosted.form, request);
      return sendPage(reply, await render(visit, postedIn(request.query)));
    });
  }

  async function submit(
    request: FormRequest,
    { studio, form }: HostedForm,
    body: unknown,
    circumstances?: Circumstances,
  ): Promise<string | undefined> {
    await countSubmission(request);
    if (postedIn(body)[HONEYPOT]) return undefined;
    return store.write(studio.id, async (scope) =>
      submitForm(scope, await findForm(scope, form.id), body, {
        ...circumstances,
        address: normalizeIP(request.ip),
      }),
    );
  }

  async function submitFromPage(
    request: FormRequest,
    reply: FastifyReply,
    hosted: HostedForm,
  ): Promise<FastifyReply> {
    const posted = postedIn(request.body);
    try {
      const next = await submit(request, hosted, submissionFrom(posted), circumstancesOf(posted));
      // Reloading the confirmation sends nothing again.
      return await reply.redirect(next ?? `/f/${hosted.form.slug}/sent`, 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const visit = await visitTo(store.scope(hosted.studio), hosted.form, request);
      return sendPage(
        reply.headers(error.headers),
        refusedForm(visit, posted, error),
        error.status,
      );
    }
  }

  servePage('/f/:slug', (visit, query) =>
    visit.form.closed_at === null ? blankForm(visit, query) : closedFormPage(visit),
  );
  servePage('/f/:slug/sent', sentPage);

  const { path, summary, body, reply: received } = formApi.submit;
  app.post<AtForm>(
    path,
    {
      bodyLimit: MAX_SUBMISSION_BYTES,
      schema: { summary, security: [], body, response: { 200: received, '4xx': shape.errorReply } },
      // The schema is for OpenAPI. A submission is checked together with its form's questions.
      validatorCompiler: () => (value: unknown) => ({ value }),
    },
    async (request, reply) => {
      const hosted = await formAt(store.shared, request.params.slug);
      if (!hosted && isFormPost(request)) return sendPage(reply, deletedFormPage(), 404);
      if (!hosted) throw notFound('form');
      if (isFormPost(request)) return submitFromPage(request, reply, hosted);
      const statusPath = await submit(request, hosted, request.body);
      return { status_url: statusPath && services.publicUrl() + statusPath };
    },
  );
};
