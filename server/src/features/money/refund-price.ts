import type { Entry } from '../../db/tables/money';
import { workOut } from './work-out';

const KEEP_THE_PRICE = new Set<Entry['kind']>(['payment', 'refund', 'waived', 'undo']);

/** The price that undoing a refund brings back: the one it replaced, unless another was set since. */
export function priceBefore(entries: readonly Entry[], refund: Entry): number | undefined {
  if (refund.kind !== 'refund' || refund.ref_id === null) return undefined;
  const latest = entries.findLastIndex(
    (entry) =>
      'ref_id' in entry && entry.ref_id === refund.ref_id && !KEEP_THE_PRICE.has(entry.kind),
  );
  if (entries[latest]?.step !== refund.step) return undefined;
  return workOut(entries.slice(0, latest)).items.get(refund.ref_id)?.price;
}
