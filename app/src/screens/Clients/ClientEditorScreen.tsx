import type { Client } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '../../components/common';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useClient } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import type { ScreenProps } from '../../navigation/routes';
import { ClientForm } from './ClientForm';

export function ClientEditorScreen({
  route,
  navigation,
}: ScreenProps<'ClientEditor'>): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = useStudio();
  const clientId = route.params?.clientId;
  const client = useClient(clientId);

  function added({ id }: Client): void {
    if (onboarded) {
      navigation.replace('Client', { clientId: id });
    } else {
      toast({ message: t('intake.contacts.done', { count: 1 }) });
      navigation.goBack();
    }
  }

  if (clientId === undefined) return <ClientForm title={t('clients.add')} onSaved={added} />;
  return (
    <ReadScreen title={t('clients.edit')} read={client}>
      {(saved) => (
        <ClientForm title={t('clients.edit')} client={saved} onSaved={() => navigation.goBack()} />
      )}
    </ReadScreen>
  );
}
