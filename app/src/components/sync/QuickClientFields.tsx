import { contactFields, fullName, normalisePhone, PHONE_PROBLEM } from '@studio/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLikelyMatches } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import { useShortNumberWarning } from '../clients/useShortNumberWarning';
import { layout } from '../common';
import { FormText, useZodForm } from '../editing';
import type { ZodForm } from '../editing/use-zod-form';

interface Typed {
  first_name: string;
  last_name?: string | null;
  phone?: string | null;
}

export interface QuickClient {
  first_name: string;
  last_name: string;
  phone: string | null;
}

export type QuickClientForm = ZodForm<Typed, QuickClient>;

/** Checks on the phone all that the server will, as it may be hours before it sees this client. */
export function useQuickClientForm(typed: Typed): QuickClientForm {
  const { country } = useStudio();
  const schema = contactFields
    .omit({ email: true })
    .transform(({ first_name, last_name = '', phone: typedPhone }, context) => {
      const phone = typedPhone ? normalisePhone(typedPhone, country) : null;
      if (typedPhone && phone === null) {
        context.addIssue({ code: 'custom', path: ['phone'], message: PHONE_PROBLEM });
      }
      return { first_name, last_name, phone };
    });
  return useZodForm(schema, typed);
}

interface Props {
  form: QuickClientForm;
  clientId: string;
}

export function QuickClientFields({ form, clientId }: Props): ReactElement {
  const { t } = useTranslation();
  const phone = useWatch({ control: form.control, name: 'phone' }) ?? '';
  const sharer = useLikelyMatches({ phone }, clientId)[0]?.client;
  const shortNumber = useShortNumberWarning(phone);
  const name = { form, style: layout.half, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <View style={layout.pair}>
        <FormText {...name} name="first_name" label={t('register.walkIn.firstName')} />
        <FormText {...name} name="last_name" label={t('register.walkIn.lastName')} />
      </View>
      <FormText
        form={form}
        name="phone"
        label={t('register.walkIn.phone')}
        keyboardType="phone-pad"
        warning={shortNumber}
        hint={sharer && t('register.walkIn.duplicate', { name: fullName(sharer) })}
      />
    </>
  );
}
