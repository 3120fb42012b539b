import { fold } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Prompt, TextField, toast } from '../../components/common';
import { useDeleteAccount } from '../../data/account';
import { useOnline } from '../../data/connection';
import { forgetAccount, useStudio } from '../../data/sign-in';
import { ExportRow } from './ExportRow';

export function DeleteAccountPrompt({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const online = useOnline();
  const remove = useDeleteAccount();
  const [typed, setTyped] = useState('');
  const word = t('settings.deletion.word');

  async function deleteAccount(): Promise<void> {
    // If the reply is lost, the next request's 401 says that the account has gone.
    if (!(await remove.run({}))) return;
    await forgetAccount();
    toast({ message: t('settings.deletion.done') });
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
      <ExportRow />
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
