import { formatMoney, toDecimal } from '@studio/core';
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
