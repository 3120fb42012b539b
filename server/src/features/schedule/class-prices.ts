import type { RawBuilder } from 'kysely';

import type { Scope } from '../../db/store';

/** Rewrites every class's and session's prices, for a change of currency. */
export async function convertClassPrices(
  scope: Scope,
  converted: (column: string) => RawBuilder<number>,
): Promise<void> {
  const dropIn = { drop_in_price: converted('drop_in_price') };
  await scope.db
    .updateTable('classes')
    .set({ ...dropIn, term_price: converted('term_price') })
    .execute();
  await scope.db.updateTable('sessions').set(dropIn).execute();
}
