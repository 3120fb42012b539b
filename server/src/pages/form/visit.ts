import type { FastifyRequest } from 'fastify';

import type { Scope } from '../../db/store';
import type { FormRow } from '../../db/tables/clients';
import type { RenderedPage } from '../frame/document';
import type { Refusal } from '../../refusal';
import { newSlug } from '../../secrets';
import { schedulePath } from '../schedule/links';
import { publicListing } from '../../features/listing/listing';
import {
  hasWish,
  type OpenPlace,
  placeFor,
  openPlaces,
  type Wish,
} from '../../features/signups/open-places';
import { NOT_ON_OFFER } from '../../features/signups/requests';
import { linkHolder } from '../../features/forms/personal-links';
import { LINK_EXPIRED } from '../../features/signups/submissions';
import { formPage, type FormSetting, sentPage } from './form-page';
import type { PlaceChoice } from './place-choice';
import { linkedWish, placeValue, type Posted, postedWish } from './posted';

/** One form as one visitor meets it. */
export interface Visit extends FormSetting {
  scope: Scope;
  offers: OpenPlace[];
}

export async function visitTo(
  scope: Scope,
  form: FormRow,
  request: FastifyRequest,
): Promise<Visit> {
  const listing = await publicListing(scope);
  // Only the embed may be shown in a frame.
  const framed = request.headers['sec-fetch-dest'] === 'iframe';
  const path = listing ? schedulePath(listing) : undefined;
  return {
    scope,
    form,
    studio: scope.studio,
    offers: (await openPlaces(scope, listing)).filter(({ advertised }) => advertised),
    back:
      path === undefined
        ? undefined
        : framed
          ? { href: `${path}/embed` }
          : { href: path, target: '_top' },
  };
}

/** A session comes with its term, and a term with its sessions. A bare sign-up form offers all. */
function choiceOf({ form, offers }: Visit, link: Wish, wish: Wish): PlaceChoice {
  const linked = placeFor(offers, link);
  const chosen = placeFor(offers, wish);
  if (!linked || !chosen)
    return { offers: form.kind === 'signup' ? offers : [], chosen, linked: false };
  const ofClass = offers.filter(({ class_id }) => class_id === linked.class_id);
  const others = ofClass.filter((offer) => offer !== linked && (linked.term ?? offer.term));
  return { offers: [linked, ...others], chosen, linked: true };
}

export async function blankForm(visit: Visit, query: Posted): Promise<RenderedPage> {
  const { scope, form } = visit;
  const link = linkedWish(query);
  const choice = choiceOf(visit, link, link);
  const expired = query.token !== undefined && !(await linkHolder(scope, form, query.token));
  const notices = [
    ...(expired ? [LINK_EXPIRED, 'You can still fill in the form here.'] : []),
    ...(hasWish(link) && !choice.chosen ? [NOT_ON_OFFER] : []),
  ];
  return formPage(visit, {
    values: {},
    problems: {},
    choice,
    notice: notices.join(' ') || undefined,
    hidden: {
      visit: newSlug(),
      token: expired ? undefined : query.token,
      linked: choice.chosen && placeValue(choice.chosen),
    },
  });
}

/** The form again, with everything that was typed. */
export function refusedForm(visit: Visit, posted: Posted, { detail }: Refusal): RenderedPage {
  const { fields: problems = {}, message } = detail;
  const expired = 'token' in problems;
  const badPlace = 'session_id' in problems || 'class_id' in problems;
  const cause =
    (expired && LINK_EXPIRED) || (badPlace && NOT_ON_OFFER) || (!detail.fields && message);
  return formPage(visit, {
    values: posted,
    problems,
    choice: choiceOf(visit, postedWish({ place: posted.linked ?? '' }), postedWish(posted)),
    notice: cause
      ? `${cause} Nothing has been sent yet, and what you typed is still here.`
      : undefined,
    hidden: {
      visit: posted.visit,
      token: expired ? undefined : posted.token,
      linked: posted.linked,
    },
  });
}

export function sentForm(visit: Visit, query: Posted): RenderedPage {
  return sentPage(visit, placeFor(visit.offers, linkedWish(query)));
}
