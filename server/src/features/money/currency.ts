import { currencyDigits } from '@studio/core';
import { type RawBuilder, sql } from 'kysely';

import { hasRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import { invalid, Refusal } from '../../refusal';
import { rework } from './account';

/** Prices keep the figure that was typed, rounded where the new currency has fewer digits. */
export async function changeCurrency(scope: Scope, currency: string): Promise<void> {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw invalid({ currency: `${currency} is not a currency code.` });
  }
  if (await hasRows(scope.db.selectFrom('purchases').where('paid_at', 'is not', null))) {
    const message = 'The currency cannot change once a payment has been recorded.';
    throw new Refusal(409, { code: 'has_history', message, fields: { currency: message } });
  }
  const from = 10 ** currencyDigits(scope.studio.currency);
  const to = 10 ** currencyDigits(currency);
  if (from === to) return;
  const rescaled = (column: string): RawBuilder<number> =>
    sql`(${sql.ref(column)} * ${sql.lit(to)} + ${sql.lit(Math.floor(from / 2))}) / ${sql.lit(from)}`;

  const dropIn = { drop_in_price: rescaled('drop_in_price') };
  await scope.db
    .updateTable('classes')
    .set({ ...dropIn, term_price: rescaled('term_price') })
    .execute();
  await scope.db.updateTable('sessions').set(dropIn).execute();
  await scope.db
    .updateTable('account_entries')
    .set({ amount: rescaled('amount') })
    .execute();
  const clients = await scope.db.selectFrom('clients').select('id').execute();
  await rework(
    scope,
    clients.map(({ id }) => id),
  );
}
