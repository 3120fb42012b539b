import { addMs, DAY_MS, type formApi, PERSONAL_LINK_DAYS, type Reply } from '@studio/core';

import type { Scope } from '../../db/store';
import type { ClientRow, FormRow } from '../../db/tables/clients';
import { newToken, sha256 } from '../../secrets';
import { findClient } from '../clients/clients';
import { formView } from './forms';

export async function issuePersonalLink(
  scope: Scope,
  form: FormRow,
  clientId: string,
  publicUrl: string,
): Promise<Reply<typeof formApi.personalLink>> {
  await findClient(scope, clientId);
  const token = newToken();
  const expires_at = addMs(scope.now, PERSONAL_LINK_DAYS * DAY_MS);
  await scope.db
    .insertInto('personal_links')
    .values({ token_hash: sha256(token), client_id: clientId, form_id: form.id, expires_at })
    .execute();
  return { url: `${formView(form, publicUrl).url}?token=${token}`, expires_at };
}

/** Nobody, once the link has expired or its client has been deleted. */
export function linkHolder(
  scope: Scope,
  form: FormRow,
  token: string,
): Promise<ClientRow | undefined> {
  return scope.db
    .selectFrom('personal_links')
    .innerJoin('clients', 'clients.id', 'personal_links.client_id')
    .selectAll('clients')
    .where((eb) => eb.and({ token_hash: sha256(token), form_id: form.id }))
    .where('expires_at', '>', scope.now)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
}
