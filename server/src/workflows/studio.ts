import { currencyDigits, SIGNUP_CREDITS, type StudioChanges } from '@studio/core';
import { isEqual } from 'lodash-es';

import type { Scope } from '../db/store';
import type { StudioRow } from '../db/tables/accounts';
import { claimSlug, insertStudio, storeStudio, studioOwnedBy } from '../features/accounts/studio';
import { appendToLedger } from '../features/credits/ledger';
import { createForm } from '../features/forms/forms';
import { studioAdvice } from '../features/listing/wording';
import { moveToZone, reissueEvents } from '../features/schedule/sessions';
import { unauthorized } from '../refusal';
import type { Services } from '../services';
import { changeCurrency } from './currency';

/** The owner's studio, made with its free credits and sign-up form if this is their first visit. */
export function openStudio(
  { store, clock }: Pick<Services, 'store' | 'clock'>,
  email: string,
): Promise<StudioRow> {
  return store.shared.transaction().execute(async (transaction) => {
    const created = await insertStudio(transaction, email, clock());
    if (created) {
      const scope = store.scope(created, transaction);
      await claimSlug(scope, created.public_slug);
      await appendToLedger(scope, 'signup', [{ delta: SIGNUP_CREDITS }]);
      await createForm(scope, { title: 'Sign up', kind: 'signup', fields: [] });
    }
    const studio = await studioOwnedBy(transaction, email);
    if (!studio) throw unauthorized('This account has been deleted.');
    return studio;
  });
}

function wordsInEvents(studio: StudioRow): string[] {
  return [studio.name, studio.public_slug, ...studioAdvice(studio)];
}

export async function updateStudio(scope: Scope, changes: StudioChanges): Promise<StudioRow> {
  const { studio } = scope;
  const { timezone, currency, public_slug } = { ...studio, ...changes };
  if (timezone !== studio.timezone) await moveToZone(scope, timezone);
  const keepsCurrency = currency === studio.currency;
  if (!keepsCurrency) await changeCurrency(scope, currency);
  if (public_slug !== studio.public_slug) await claimSlug(scope, public_slug);
  const currency_digits = currencyDigits(keepsCurrency ? studio : currency);
  const words = wordsInEvents(studio);
  const saved = await storeStudio(scope, { ...changes, currency_digits });
  if (!isEqual(wordsInEvents(saved), words)) await reissueEvents(scope);
  return saved;
}
