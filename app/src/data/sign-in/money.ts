import { formatMoney } from '@studio/core';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';

import { useStudio } from './store';

/** Formats the API's decimal strings in the studio's currency and the phone's locale. */
export function useMoney(): (decimal: string) => string {
  const { currency } = useStudio();
  return useMemo(() => {
    const [{ languageTag }] = getLocales();
    return (decimal) => formatMoney(decimal, currency, languageTag);
  }, [currency]);
}
