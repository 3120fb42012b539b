import formBody from '@fastify/formbody';
import { shape, visitorEndpoints } from '@studio/core';
import type { JSX } from 'preact';

import type { StudioRow } from '../../db/tables/accounts';
import { scheduleUrl, studioAtSlug } from '../../features/accounts/studio';
import { problemsIn } from '../../features/forms/responses';
import { emailLinks } from '../../features/messages/my-link';
import { rateGuard } from '../../http/limits';
import { invalid, Refusal } from '../../refusal';
import { Line } from '../form/inputs';
import { isFormPost, type Posted, postedIn } from '../form/posted';
import { type RenderedPage, renderPage } from '../frame/document';
import { Icon } from '../frame/icons';
import { messagePage } from '../frame/message-page';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';

const { path, summary, body, reply: done } = visitorEndpoints.emailLink;

const NOT_OFFERED = new Refusal(404, {
  code: 'not_found',
  message: 'Links cannot be emailed from here. Ask your instructor for yours.',
});

interface AtSlug {
  Params: { slug: string };
}

function Asking({
  studio,
  values,
  problems,
}: {
  studio: StudioRow;
  values: Posted;
  problems: Record<string, string>;
}): JSX.Element {
  return (
    <main class="column">
      <a class="back" href={scheduleUrl('', studio)}>
        <Icon name="back" />
        All classes
      </a>
      <header class="banner">
        <p>{studio.name}</p>
        <h1>Your own page</h1>
      </header>
      <form method="post">
        <section class="card">
          <p>
            Already a client? Your page shows your classes, and lets you book or say you can't come.
          </p>
          <Line
            required
            name="email"
            label="Email"
            input={{ type: 'email', autocomplete: 'email' }}
            entries={{ values, problems }}
          />
        </section>
        <button class="button main">Email me my link</button>
      </form>
    </main>
  );
}

function askingPage(studio: StudioRow, values: Posted = {}, problems = {}): RenderedPage {
  return renderPage(
    { style: 'form.css', title: `Your own page · ${studio.name}`, accent: studio.accent },
    <Asking studio={studio} values={values} problems={problems} />,
  );
}

function sentPage(studio: StudioRow): RenderedPage {
  const { name, accent } = studio;
  return messagePage({
    accent,
    icon: 'check',
    title: 'Check your email',
    text: `If ${name} has that address, and you have agreed to emails, your link is on its way. If nothing comes, ask your instructor for it.`,
    actions: (
      <a class="button plain" href={scheduleUrl('', studio)}>
        See all classes
      </a>
    ),
  });
}

/** "Email me my link". Its answers never depend on whether the address is known. */
export const emailLinkRoutes: PageRoutes = async (app, services) => {
  const { store, gateways } = services;
  const countRequest = rateGuard(app, services, { max: 30, minutes: 10 });
  await app.register(formBody);
  app.addHook('onRequest', rateGuard(app, services, { max: 600, minutes: 1 }));

  async function studioAt(slug: string): Promise<StudioRow> {
    const studio =
      gateways.messaging.email && (await studioAtSlug(store.shared, slug.toLowerCase()));
    if (!studio?.public_enabled) throw NOT_OFFERED;
    return studio;
  }

  app.get<AtSlug>(path, { schema: { hide: true } }, async ({ params, query }, reply) => {
    const studio = await studioAt(params.slug);
    return sendPage(reply, 'sent' in postedIn(query) ? sentPage(studio) : askingPage(studio));
  });

  app.post<AtSlug>(
    path,
    {
      bodyLimit: 2048,
      schema: { summary, security: [], body, response: { 200: done, '4xx': shape.errorReply } },
      // The schema is for OpenAPI. A browser gets its form back with the problem.
      validatorCompiler: () => (value: unknown) => ({ value }),
    },
    async (request, reply) => {
      const studio = await studioAt(request.params.slug);
      await countRequest(request);
      const typed = body.safeParse(request.body);
      if (!typed.success) {
        const problems = problemsIn(typed.error);
        if (!isFormPost(request)) throw invalid(problems);
        return sendPage(reply, askingPage(studio, postedIn(request.body), problems), 422);
      }
      await store.write(studio.id, (scope) => emailLinks(scope, typed.data.email));
      if (!isFormPost(request)) return {};
      return reply.redirect(`${scheduleUrl('', studio)}/my-link?sent`, 303);
    },
  );
};
