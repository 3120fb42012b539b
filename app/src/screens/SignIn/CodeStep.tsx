import { CODE_LENGTH, credentials } from '@studio/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { ActionButton, FieldFrame, toast } from '../../components/common';
import { useField, useZodForm } from '../../components/editing';
import { useRequestCode, useVerify } from '../../data/account';
import { completeSignIn } from '../../data/sign-in';
import { corner, size, space, typeScale, useLook } from '../../theme';
import { breakable } from '../../utils/format';
import { Greeting } from './Greeting';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const { ink, outline, palette } = useLook();
  const boxes = useRef<OtpInputRef>(null);
  const form = useZodForm(credentials, { email, code: '' });
  const { value, error, onChange } = useField({ form, name: 'code' });
  const verify = useVerify({ form });
  const requestCode = useRequestCode();

  const submit = (): void =>
    form.submit(async (body) => {
      const session = await verify.run({ body });
      if (session) await completeSignIn(session);
      else if (form.getFieldState('code').invalid) startOver();
    })();

  function startOver(): void {
    form.setValue('code', '');
    boxes.current?.clear();
    boxes.current?.focus();
  }

  async function resend(): Promise<void> {
    if (!(await requestCode.run({ body: { email } }))) return;
    form.clearErrors();
    startOver();
    toast({ message: t('signIn.resent') });
  }

  return (
    <>
      <Greeting
        title={t('signIn.codeTitle')}
        message={t('signIn.codeSent', { digits: CODE_LENGTH, email: breakable(email) })}
      />
      <FieldFrame label={t('signIn.code')} error={error}>
        <OtpInput
          ref={boxes}
          numberOfDigits={CODE_LENGTH}
          type="numeric"
          focusColor={ink.accent}
          onTextChange={onChange}
          onFilled={submit}
          textInputProps={{
            'aria-label': t('signIn.code'),
            // A pasted code may come with spaces, which the boxes would refuse whole.
            maxLength: undefined,
            onChangeText: (typed) => boxes.current?.setValue(typed.replace(/\D/g, '')),
          }}
          theme={{
            containerStyle: { gap: space.sm },
            pinCodeContainerStyle: {
              flex: 1,
              height: size.row,
              borderRadius: corner.field,
              borderColor: error ? ink.danger : outline,
              backgroundColor: palette.surface,
            },
            pinCodeTextStyle: { ...typeScale.title, color: ink.text },
          }}
        />
      </FieldFrame>
      <ActionButton
        kind="main"
        label={t('signIn.submit')}
        busy={verify.busy}
        disabled={String(value).length < CODE_LENGTH}
        onPress={submit}
      />
      <ActionButton
        kind="quiet"
        label={t('signIn.resend')}
        busy={requestCode.busy}
        onPress={() => void resend()}
      />
      <ActionButton kind="quiet" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
