import type { PublicSession } from '@studio/core';

type Priced = Pick<PublicSession, 'drop_in_price' | 'term_price'>;

/** A zero beside a real price means that the class is not sold that way. Two zeros mean free. */
export function waysSold(priced: Priced): { bySession: boolean; byTerm: boolean } {
  const [session, term] = [Number(priced.drop_in_price), Number(priced.term_price)];
  return { bySession: session > 0 || term === 0, byTerm: term > 0 || session === 0 };
}
