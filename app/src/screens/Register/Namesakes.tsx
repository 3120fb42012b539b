import { type Client, formatPhone, fullName } from '@studio/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common';
import type { QuickClientForm } from '../../components/sync/QuickClientFields';
import { useLikelyMatches } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import { dotted } from '../../utils/format';

const MOST_SHOWN = 2;

interface Props {
  form: QuickClientForm;
  onPick: (client: Client) => void;
}

/** Points out clients whose name is the one being typed, before a second record is made. */
export function Namesakes({ form, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const matches = useLikelyMatches(useWatch({ control: form.control }));
  const namesakes = matches.filter(({ name }) => name !== 'different').slice(0, MOST_SHOWN);
  return (
    <>
      {namesakes.map(({ client }) => {
        const name = fullName(client);
        const contact = client.phone ? formatPhone(client.phone, country) : client.email;
        return (
          <Notice
            key={client.id}
            tone="warning"
            title={t('register.walkIn.namesake', { name })}
            message={t('register.walkIn.namesakeDetail')}
            action={{
              label: dotted(t('register.walkIn.useNamesake', { name }), contact),
              onPress: () => onPick(client),
            }}
          />
        );
      })}
    </>
  );
}
