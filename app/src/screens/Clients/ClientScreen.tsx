import { type Client, fullName } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientAbsences } from '../../components/absences/ClientAbsences';
import { useOwnPageItems } from '../../components/client-pages/useOwnPageItems';
import { MenuSheet, Notice, Screen, toast } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { ClientAnswers } from '../../components/forms/ClientAnswers';
import { useSendIntakeForm } from '../../components/forms/useSendIntakeForm';
import { BookSessionSheet } from '../../components/schedule/BookSessionSheet';
import { confirmRemoval } from '../../components/schedule/confirmRemoval';
import { EnrolSheet } from '../../components/schedule/EnrolSheet';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { refreshReads } from '../../data/cache';
import { useClient, useClients, useDeleteClient } from '../../data/clients';
import { useOnline } from '../../data/connection';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { ClientAccount } from './ClientAccount';
import { ClientAttendance } from './ClientAttendance';
import { ClientBookings } from './ClientBookings';
import { ClientDetails } from './ClientDetails';
import { ClientPacks } from './ClientPacks';
import { MergeWith } from './MergeWith';

function ClientPage({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const intakeForm = useSendIntakeForm(client);
  const ownPageItems = useOwnPageItems(client);
  const removal = useDeleteClient();
  const [sheet, setSheet] = useState<'menu' | 'merge' | 'enrol' | 'book'>();
  const close = (): void => setSheet(undefined);
  const { id } = client;
  const name = fullName(client);

  async function remove(): Promise<void> {
    const agreed = await confirmRemoval(
      { client_id: id },
      {
        title: t('clients.page.removeTitle', { name }),
        effects: [t('clients.page.removeMessage')],
        confirmLabel: t('common.delete'),
        cancelLabel: t('clients.page.keep'),
      },
    );
    if (!agreed || !(await removal.run({ id }))) return;
    toast({ message: t('clients.page.removed', { name }) });
    navigation.goBack();
  }

  return (
    <Screen
      title={name}
      actions={[
        {
          glyph: 'edit',
          label: t('clients.edit'),
          onPress: () => navigation.navigate('ClientEditor', { clientId: id }),
        },
        { glyph: 'more', label: t('common.more'), onPress: () => setSheet('menu') },
      ]}
      footer={
        <OnlineButton
          kind="main"
          label={t('clients.page.enrol')}
          onPress={() => setSheet('enrol')}
        />
      }
      onRefresh={refreshReads}
    >
      {!online && <Notice tone="neutral" glyph="offline" message={t('clients.page.offline')} />}
      <ClientDetails client={client} />
      <ClientBookings client={client} />
      <ClientAbsences client={client} />
      <ClientPacks clientId={id} />
      <ClientAccount client={client} />
      <ClientAnswers clientId={id} />
      <ClientAttendance clientId={id} />
      {intakeForm.chooser}
      {sheet === 'enrol' && <EnrolSheet client={client} onClose={close} />}
      {sheet === 'book' && <BookSessionSheet client={client} onClose={close} />}
      {sheet === 'merge' && <MergeWith client={client} onClose={close} />}
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={close}
          items={[
            {
              glyph: 'calendarAdd',
              label: t('clients.page.book'),
              onPress: () => setSheet('book'),
            },
            {
              glyph: 'messages',
              label: t('clients.page.message'),
              onPress: () =>
                navigation.navigate('Compose', { audience: { type: 'manual', client_ids: [id] } }),
            },
            {
              glyph: 'form',
              label: t('clients.page.intake'),
              onPress: () => void intakeForm.send(),
            },
            ...ownPageItems,
            { glyph: 'clients', label: t('clients.merge.open'), onPress: () => setSheet('merge') },
            {
              glyph: 'delete',
              label: t('clients.page.remove'),
              danger: true,
              onPress: () => void remove(),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const saved = useClient(clientId);
  // A walk-in added offline is in the list before the server knows of them.
  const listed = useClients().data?.find(({ id }) => id === clientId);
  return (
    <ReadScreen title={t('clients.page.title')} read={{ ...saved, data: saved.data ?? listed }}>
      {(client) => <ClientPage client={client} />}
    </ReadScreen>
  );
}
