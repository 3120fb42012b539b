import type { Client } from '@studio/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIntakeForms } from '../../data/forms';
import { useNavigation } from '../../navigation/use-navigation';
import { ask, ChoiceSheet, toast } from '../common';
import { formOption } from './formOption';
import { useShareLink } from './useShareLink';

interface IntakeSender {
  send: () => Promise<void>;
  /** Asks which form, when the studio has several. The caller draws it. */
  chooser: ReactNode;
}

export function useSendIntakeForm(client: Client): IntakeSender {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const forms = useIntakeForms();
  const share = useShareLink();
  const [choosing, setChoosing] = useState(false);

  async function offerToMakeOne(): Promise<void> {
    const wanted = await ask({
      title: t('forms.intake.noneTitle'),
      message: t('forms.intake.noneMessage'),
      confirmLabel: t('forms.intake.make'),
    });
    if (wanted) navigation.navigate('FormEditor', { readyMade: true, sendToClientId: client.id });
  }

  async function send(): Promise<void> {
    if (forms.data === undefined) {
      toast({ message: t('common.failedMessage') });
      await forms.refetch();
      return;
    }
    const [first, second] = forms.data;
    if (second) setChoosing(true);
    else await (first ? share(first.id, client) : offerToMakeOne());
  }

  const chooser = choosing && (
    <ChoiceSheet
      title={t('forms.intake.which')}
      options={forms.data?.map(formOption) ?? []}
      value={null}
      onChange={(formId) => void share(formId, client)}
      onClose={() => setChoosing(false)}
    />
  );
  return { send, chooser };
}
