import { newPassword } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, toast, Txt } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { FormPassword, useLeaveGuard, useZodForm } from '../../components/editing';
import { useSetPassword } from '../../data/account';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { has_password, owner_email: email } = useStudio();
  const form = useZodForm(newPassword, { password: '' });
  const setPassword = useSetPassword({ form });
  useLeaveGuard(form);

  const save = form.submit(async (body) => {
    if (!(await setPassword.run({ body }))) return;
    toast({ message: t('settings.password.saved') });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <OnlineButton kind="main" label={t('common.save')} busy={setPassword.busy} onPress={save} />
      }
    >
      <Txt tone="secondary">
        {t(has_password ? 'settings.password.replaces' : 'settings.password.intro', { email })}{' '}
        {t('settings.password.others')}
      </Txt>
      <FormPassword
        form={form}
        name="password"
        label={t('settings.password.field')}
        hint={t('settings.password.hint')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Screen>
  );
}
