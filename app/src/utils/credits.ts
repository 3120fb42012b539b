import { formatMoney, LIST_CURRENCY, listPriceOf, toDecimal } from '@studio/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

/** "1 credit", "50 credits". */
export function formatCredits(count: number): string {
  return i18next.t('credits.amount', { count });
}

/** "+20" or "−3". */
export function formatChange(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}

/** A price in minor units of the store's currency, which need not be the studio's. */
export function formatPrice(minor: number, currency: string): string {
  return formatMoney(toDecimal(Math.round(minor), currency), currency, getLocales()[0].languageTag);
}

/** "£3.60" for 12 credits. */
export function formatListPrice(credits: number): string {
  return formatPrice(listPriceOf(credits), LIST_CURRENCY);
}

/** "12 credits, about £3.60". Every quote says it this way. */
export function formatCost(credits: number): string {
  if (credits === 0) return formatCredits(0);
  return i18next.t('credits.priced', {
    credits: formatCredits(credits),
    price: formatListPrice(credits),
  });
}

/** "0.8%". */
export function formatShare(percent: number): string {
  const style = { style: 'percent', maximumSignificantDigits: 2 } as const;
  return new Intl.NumberFormat(getLocales()[0].languageTag, style).format(percent / 100);
}
