import { checkPhone } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useStudio } from '../../data/sign-in';

/** Only a warning: number plans change faster than their tables. */
export function useShortNumberWarning(typed: string | null | undefined): string | undefined {
  const { t } = useTranslation();
  const { country } = useStudio();
  return checkPhone(typed ?? '', country)?.short ? t('clients.shortNumber') : undefined;
}
