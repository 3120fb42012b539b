import fc from 'fast-check';
import { expect, test } from 'vitest';

import { creditPacks, smallestPurchase } from './credit-packs';

test.each([
  [0, []],
  [1, [50]],
  [50, [50]],
  [51, [50, 50]],
  [150, [50, 50, 50]],
  [151, [200]],
  [230, [200, 50]],
])('a shortfall of %i is covered by %j', (shortfall, sizes) => {
  const { packs } = smallestPurchase(shortfall, creditPacks);
  expect(packs.map(({ credits }) => credits)).toEqual(sizes);
});

test('at any store prices, no mix of packs covers the shortfall for less', () => {
  const price = fc.integer({ min: 1, max: 99 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), price, price, (shortfall, small, large) => {
      const basket = smallestPurchase(shortfall, [
        { id: 'small', credits: 50, price: String(small), currency: 'JPY' },
        { id: 'large', credits: 200, price: String(large), currency: 'JPY' },
      ]);
      const everyMix = Array.from(
        { length: 16 },
        (_, larges) =>
          larges * large + Math.max(0, Math.ceil((shortfall - larges * 200) / 50)) * small,
      );
      expect(basket.credits).toBeGreaterThanOrEqual(shortfall);
      expect(basket.cost).toBe(Math.min(...everyMix));
    }),
  );
});
