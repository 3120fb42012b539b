import type { studioChanges, StudioChanges } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormChoice, FormText, type ZodForm } from '../editing';
import { countryOptions, currencyOptions, zoneOptions } from './regionOptions';

interface Props {
  form: ZodForm<z.input<typeof studioChanges>, StudioChanges>;
}

/** The studio's name, country, time zone and currency. */
export function StudioFields({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const [options] = useState(() => {
    const { timezone = 'UTC', currency = 'GBP' } = form.getValues();
    return {
      country: countryOptions(),
      zone: zoneOptions(timezone),
      currency: currencyOptions(currency),
    };
  });
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t('settings.studio.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormChoice
        form={form}
        name="country"
        label={t('settings.studio.country')}
        hint={t('settings.studio.countryHint')}
        options={options.country}
      />
      <FormChoice
        form={form}
        name="timezone"
        label={t('settings.studio.zone')}
        options={options.zone}
      />
      <FormChoice
        form={form}
        name="currency"
        label={t('settings.studio.currency')}
        hint={t('settings.studio.currencyHint')}
        options={options.currency}
      />
    </>
  );
}
