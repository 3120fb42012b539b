import { type Client, PERSONAL_LINK_DAYS } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { usePersonalFormLink } from '../../data/forms';
import { useStudio } from '../../data/sign-in';
import { shareText } from '../../services/sharing';
import { toast } from '../common';

/** Makes a client's personal link to a form, and shares it in a message to them. */
export function useShareLink(): (formId: string, client: Client) => Promise<void> {
  const { t } = useTranslation();
  const studio = useStudio();
  const link = usePersonalFormLink();

  return async (formId, client) => {
    const made = await link.run({ id: formId, body: { client_id: client.id } });
    if (!made) return;
    const words = { name: client.first_name, studio: studio.name, days: PERSONAL_LINK_DAYS };
    const outcome = await shareText(t('forms.intake.message', { ...words, url: made.url }));
    if (outcome === 'copied') toast({ message: t('forms.intake.copied', words) });
  };
}
