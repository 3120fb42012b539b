import { type Client, type Form, formApi, PERSONAL_LINK_DAYS } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useWrite } from '../../data/cache';
import { useForms } from '../../data/forms';
import { useStudio } from '../../data/session';
import { useNavigation } from '../../navigation/use-navigation';
import { shareText } from '../../services/sharing';
import { ask, toast } from '../common';

interface IntakeSender {
  /** Shares the client's personal link to the studio's intake form: the oldest, as for a scan. */
  send: (client: Client) => Promise<void>;
  busy: boolean;
}

export function useSendIntakeForm(): IntakeSender {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const forms = useForms();
  const link = useWrite(formApi.personalLink);

  async function share(form: Form, client: Client): Promise<void> {
    const made = await link.run({ id: form.id, body: { client_id: client.id } });
    if (!made) return;
    const words = { name: client.first_name, studio: studio.name, days: PERSONAL_LINK_DAYS };
    const outcome = await shareText(t('forms.intake.message', { ...words, url: made.url }));
    if (outcome === 'copied') toast({ message: t('forms.intake.copied', words) });
  }

  async function offerToMakeOne(): Promise<void> {
    const wanted = await ask({
      title: t('forms.intake.noneTitle'),
      message: t('forms.intake.noneMessage'),
      confirmLabel: t('forms.intake.make'),
    });
    if (wanted) navigation.navigate('FormEditor', { readyMade: true });
  }

  async function send(client: Client): Promise<void> {
    if (forms.data === undefined) {
      toast({ message: t('common.failedMessage') });
      await forms.refetch();
      return;
    }
    const form = forms.data.find(({ kind }) => kind === 'intake');
    await (form ? share(form, client) : offerToMakeOne());
  }

  return { send, busy: link.busy };
}
