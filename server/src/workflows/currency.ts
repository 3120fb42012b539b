import { currencyDigits } from '@studio/core';
import { type RawBuilder, sql } from 'kysely';

import type { Scope } from '../db/store';
import { convertAccounts } from '../features/money/account';
import { hasTakenMoney } from '../features/money/purchases';
import { convertClassPrices } from '../features/schedule/class-prices';
import { invalid, Refusal } from '../refusal';

/** Prices keep the figure that was typed, rounded where the new currency has fewer digits. */
export async function changeCurrency(scope: Scope, currency: string): Promise<void> {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw invalid({ currency: `${currency} is not a currency code.` });
  }
  if (await hasTakenMoney(scope)) {
    const message = 'The currency cannot change once a payment has been recorded.';
    throw new Refusal(409, { code: 'has_history', message, fields: { currency: message } });
  }
  const from = 10 ** currencyDigits(scope.studio);
  const to = 10 ** currencyDigits(currency);
  if (from === to) return;
  const rescaled = (column: string): RawBuilder<number> =>
    sql`(${sql.ref(column)} * ${sql.lit(to)} + ${sql.lit(Math.floor(from / 2))}) / ${sql.lit(from)}`;
  await convertClassPrices(scope, rescaled);
  await convertAccounts(scope, rescaled('amount'));
}
