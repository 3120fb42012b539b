import { formatMoney } from '@studio/core';
import { getLocales } from 'expo-localization';
import once from 'lodash/once';
import { useMemo } from 'react';

import { useStudio } from './store';

/** Asked once, since every row of a list shows money and the answer is slow. */
const phoneLanguage = once(() => getLocales()[0].languageTag);

/** Formats the API's decimal strings in the studio's currency and the phone's locale. */
export function useMoney(): (decimal: string) => string {
  const { currency, currency_digits } = useStudio();
  return useMemo(
    () => (decimal) => formatMoney(decimal, { currency, currency_digits }, phoneLanguage()),
    [currency, currency_digits],
  );
}
