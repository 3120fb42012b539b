import type { FastifyRequest } from 'fastify';

import type { Scope } from '../../db/store';
import type { StudioRow } from '../../db/tables/accounts';
import type { FormRow } from '../../db/tables/clients';
import type { RenderedPage } from '../frame/document';
import type { Refusal } from '../../refusal';
import { newSlug } from '../../secrets';
import { scheduleUrl } from '../../features/accounts/studio';
import { publicListing } from '../../features/listing/listing';
import {
  hasWish,
  NOT_ON_OFFER,
  type OpenPlace,
  placeFor,
  openPlaces,
  type Wish,
} from '../../features/signups/open-places';
import { linkHolder } from '../../features/forms/personal-links';
import { LINK_EXPIRED } from '../../features/signups/submissions';
import { formPage, type FormSetting } from './form-page';
import type { PlaceChoice } from './place-choice';
import { linkedWish, placeValue, type Posted, postedWish } from './posted';

/** One form as one visitor meets it. */
export interface Visit extends FormSetting {
  scope: Scope;
  offers: OpenPlace[];
}

/** To the schedule, while it is on. Only the embed may be shown in a frame. */
export function wayBack(studio: StudioRow, request: FastifyRequest): FormSetting['back'] {
  if (!studio.public_enabled) return undefined;
  const path = scheduleUrl('', studio);
  const framed = request.headers['sec-fetch-dest'] === 'iframe';
  return framed ? { href: `${path}/embed` } : { href: path, target: '_top' };
}

export async function visitTo(
  scope: Scope,
  form: FormRow,
  request: FastifyRequest,
): Promise<Visit> {
  const offers = await openPlaces(scope, await publicListing(scope));
  return {
    scope,
    form,
    studio: scope.studio,
    offers: offers.filter(({ advertised }) => advertised),
    back: wayBack(scope.studio, request),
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
