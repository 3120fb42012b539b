import { hasRows } from '../../db/rows';
import type { Scope } from '../../db/store';

export function hasUsedCredits(scope: Scope, termId: string): Promise<boolean> {
  return hasRows(scope.db.selectFrom('credit_ledger').where('term_id', '=', termId));
}
