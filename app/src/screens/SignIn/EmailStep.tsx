import { field, SIGNUP_CREDITS } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionButton, Notice, Txt } from '../../components/common';
import { FormPassword, FormText, useZodForm } from '../../components/editing';
import { useRequestCode, useVerify } from '../../data/account';
import { completeSignIn, useSignInStore } from '../../data/sign-in';
import { Greeting } from './Greeting';

const signInFields = z.object({ email: field.email, password: z.string() });

interface Props {
  email: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ email: initialEmail, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation();
  const expired = useSignInStore((session) => session.expired);
  const [byPassword, setByPassword] = useState(false);
  const form = useZodForm(signInFields, { email: initialEmail, password: '' });
  const requestCode = useRequestCode({ form });
  const verify = useVerify({ form });

  const submit = form.submit(async ({ email, password }) => {
    if (!byPassword) {
      if (await requestCode.run({ body: { email } })) onCodeSent(email);
    } else if (password === '') {
      form.showProblems({ password: t('signIn.noPassword') });
    } else {
      const session = await verify.run({ body: { email, password } });
      if (session) await completeSignIn(session);
    }
  });

  return (
    <>
      <Greeting title={t('signIn.appName')} message={t('signIn.promise')} />
      {expired && <Notice message={t('signIn.ended')} />}
      <FormText
        form={form}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={byPassword ? 'next' : 'send'}
        onSubmitEditing={byPassword ? () => form.setFocus('password') : submit}
      />
      {byPassword && (
        <FormPassword
          form={form}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      <ActionButton
        kind="main"
        label={t(byPassword ? 'signIn.submit' : 'signIn.sendCode')}
        busy={requestCode.busy || verify.busy}
        onPress={submit}
      />
      <ActionButton
        kind="quiet"
        label={t(byPassword ? 'signIn.useCode' : 'signIn.usePassword')}
        onPress={() => setByPassword(!byPassword)}
      />
      {!expired && !byPassword && (
        <Txt variant="detail" tone="muted" centred>
          {t('signIn.newHere', { credits: SIGNUP_CREDITS })}
        </Txt>
      )}
    </>
  );
}
