import { fold } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Prompt, TextField, toast } from '../../components/common';
import { useDeleteAccount } from '../../data/account';
import { useOnline } from '../../data/connection';
import { forgetAccount, useSignInStore, useStudio } from '../../data/sign-in';

export function DeleteAccountPrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const online = useOnline();
  const remove = useDeleteAccount();
  const [typed, setTyped] = useState('');
  const word = t('settings.deletion.word');

  async function deleteAccount(): Promise<void> {
    const deleted = await remove.run({});
    // After a lost reply the retry is a 401, and the phone's copy must still go.
    if (deleted || useSignInStore.getState().token === null) await forgetAccount();
    if (deleted) toast({ message: t('settings.deletion.done') });
  }

  return (
    <Prompt
      danger
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message', { name: studio.name })}
      confirmLabel={t('settings.deletion.confirm')}
      confirmNote={online ? undefined : t('shell.needsConnection')}
      confirmDisabled={!online || fold(typed) !== fold(word)}
      cancelLabel={t('settings.deletion.keep')}
      busy={remove.busy}
      onConfirm={() => void deleteAccount()}
      onCancel={onClose}
    >
      {studio.credit_balance > 0 && (
        <Notice
          tone="warning"
          message={t('settings.deletion.credits', { count: studio.credit_balance })}
        />
      )}
      <TextField
        label={t('settings.deletion.field', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Prompt>
  );
}
