import { studioChanges } from '@studio/core';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, Screen, toast } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { useLeaveGuard, useZodForm } from '../../components/editing';
import { StudioFields } from '../../components/studio/StudioFields';
import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { useNavigation } from '../../navigation/use-navigation';

export function StudioDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const form = useZodForm(studioChanges, pick(studio, 'name', 'country', 'timezone', 'currency'));
  const { timezone, currency } = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const update = useUpdateStudio({ form });
  useLeaveGuard(form);

  const save = form.submit(async (body) => {
    if (!(await update.run({ body }))) return;
    toast({ message: t('settings.saved') });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('settings.studio.title')}
      footer={
        <OnlineButton kind="main" label={t('common.save')} busy={update.busy} onPress={save} />
      }
    >
      <StudioFields form={form} />
      {timezone !== studio.timezone && <Notice message={t('settings.studio.zoneChange')} />}
      {currency !== studio.currency && !errors.currency && (
        <Notice tone="warning" message={t('settings.studio.currencyChange')} />
      )}
    </Screen>
  );
}
