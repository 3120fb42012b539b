import { fromDecimal } from './money';

export interface CreditPack {
  /** Also its product id in every store. */
  id: string;
  credits: number;
  price: string;
  currency: string;
}

export const LIST_CURRENCY = 'GBP';

const SMALLEST_PACK = { id: 'credits_50', credits: 50, price: '15.00', currency: LIST_CURRENCY };

/** The catalogue. These are list prices: a store sets its own for each country. */
export const creditPacks: readonly CreditPack[] = [
  SMALLEST_PACK,
  { id: 'credits_200', credits: 200, price: '50.00', currency: LIST_CURRENCY },
];

/** What credits cost in the smallest pack, so never less than is paid. In the minor unit. */
export function listPriceOf(credits: number): number {
  return (credits * fromDecimal(SMALLEST_PACK.price, LIST_CURRENCY)) / SMALLEST_PACK.credits;
}

export interface Basket {
  /** Largest first. A pack appears once for each time it is bought. */
  packs: CreditPack[];
  credits: number;
  /** In the minor unit of the packs' currency. */
  cost: number;
}

const EMPTY_BASKET: Basket = { packs: [], credits: 0, cost: 0 };

function withPack({ packs, credits, cost }: Basket, pack: CreditPack): Basket {
  return {
    packs: [...packs, pack].sort((one, other) => other.credits - one.credits),
    credits: credits + pack.credits,
    cost: cost + fromDecimal(pack.price, pack.currency),
  };
}

/** The cheapest way to get at least `shortfall` credits; at the same price, the fewest packs. */
export function smallestPurchase(shortfall: number, packs: readonly CreditPack[]): Basket {
  const known = new Map<number, Basket>();
  function cover(credits: number): Basket {
    if (credits <= 0) return EMPTY_BASKET;
    const best =
      known.get(credits) ??
      packs
        .map((pack) => withPack(cover(credits - pack.credits), pack))
        .sort((one, other) => one.cost - other.cost || one.packs.length - other.packs.length)[0] ??
      EMPTY_BASKET;
    known.set(credits, best);
    return best;
  }
  return cover(shortfall);
}
