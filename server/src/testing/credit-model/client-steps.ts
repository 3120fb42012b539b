import { randomUUID } from 'node:crypto';

import { addDays, type RequestOutcome } from '@studio/core';
import { noop, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import { addRequest } from '../../features/signups/asking';
import { answerOffer, offerPlace } from '../../features/signups/offers';
import { bookOwn } from '../../features/signups/own/booking';
import { acceptRequest } from '../../features/signups/requests';
import { copyTerm } from '../../workflows/terms';
import type { CreditModel } from './model';
import { type Plan, readBookings, readSessions, type Step, type World } from './world';

/** A step that books one client into a term, or leaves them waiting for a credit. */
function joining(
  { saw }: World,
  name: string,
  { client, term }: { client: string; term: string },
  act: (scope: Scope) => Promise<RequestOutcome>,
): Step {
  let takeBookings: (model: CreditModel) => void = noop;
  const step: Step = {
    quote: { adding: [client], to: term },
    async run(scope) {
      step.waited = (await act(scope)) !== 'booked';
      takeBookings = await readBookings(scope, client);
    },
    expect(model) {
      takeBookings(model);
      // Who counts is the model's own word, whatever the server booked.
      if (model.counts(term, client)) return;
      model.bookings.push({ id: randomUUID(), term, client, class: '', session: null });
    },
    afterwards: () => saw(step.waited ? 'waiting for a credit' : name),
  };
  return step;
}

function comingSession({ pick, sessions, now, model }: World) {
  const coming = sessions.filter(
    ({ starts_at, term_id }) => starts_at > now && model.statusOf(term_id) === 'active',
  );
  return pick(coming, 24);
}

const selfBook: Plan = (world) => {
  const [session, client] = [comingSession(world), world.pick(world.clients)];
  if (!session || !client) return undefined;
  const wish = world.pick([{ session_id: session.id }, { class_id: session.class_id }]) ?? {};
  return joining(world, 'self-booking', { client, term: session.term_id }, (scope) =>
    bookOwn(scope, client, wish),
  );
};

const offerAndYes: Plan = (world) => {
  const [session, client] = [comingSession(world), world.pick(world.clients)];
  if (!session || !client) return undefined;
  return joining(world, 'offer', { client, term: session.term_id }, async (scope) => {
    const { id } = await addRequest(scope, { client_id: client, session_id: session.id });
    await offerPlace(scope, id);
    return answerOffer(scope, client, { request_id: id, accept: true });
  });
};

const invite: Plan = (world) => {
  const source = world.pick(world.model.terms, 3)?.id;
  const placed = world.model.bookings.filter(({ term, session }) => term === source && !session);
  const invite_client_ids = uniq(placed.map(({ client }) => client));
  if (!source || invite_client_ids.length === 0) return undefined;
  const start_date = world.now.slice(0, 10);
  const term = { id: randomUUID(), name: 'Next', start_date, end_date: addDays(start_date, 27) };
  const copy = { ...term, client_ids: [], invite_client_ids, reply_by: term.end_date };
  return {
    quote: 'rehearsal',
    run: (scope) => copyTerm(scope, source, copy),
    expect: (model) => model.terms.push({ id: term.id, status: 'draft', lastDay: term.end_date }),
    afterwards: (scope) => readSessions(scope, world, term.id),
  };
};

/** The client says yes to an invitation, or the instructor accepts what waited for a credit. */
const answer: Plan = (world) => {
  const request = world.pick(world.pending, 8);
  if (!request) return undefined;
  const { id, client_id: client, term_id: term, reply_by, needs_credit } = request;
  const isTheirs = reply_by !== null && !needs_credit;
  return joining(world, isTheirs ? 'invitation' : 'request', { client, term }, async (scope) => {
    if (isTheirs) return answerOffer(scope, client, { request_id: id, accept: true });
    await acceptRequest(scope, id, {});
    return 'booked';
  });
};

export const clientPlans: [Plan, number][] = [
  [selfBook, 5],
  [offerAndYes, 4],
  [invite, 1],
  [answer, 6],
];
