import { type Client, formatPhone, fullName, usableSessions } from '@studio/core';
import groupBy from 'lodash/groupBy';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GroupHeading,
  NothingYet,
  RowList,
  Screen,
  SearchField,
  StripeRow,
} from '../../components/common';
import { QueryView } from '../../components/data';
import { usePacks } from '../../data/packs';
import { useStudio, useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted } from '../../utils/format';
import { BulkConsent } from './BulkConsent';
import { ClientFilters } from './ClientFilters';
import { NO_FILTER, useFilteredClients } from './useFilteredClients';

function ClientRow({ client, inPack }: { client: Client; inPack: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useStudio();
  const pending = (client.pending_phone ?? client.pending_email) !== null;
  const pack = inPack > 0 ? { label: t('clients.packLeft', { count: inPack }) } : undefined;
  return (
    <StripeRow
      title={fullName(client)}
      detail={
        dotted(client.phone ? formatPhone(client.phone, country) : client.email, ...client.tags) ||
        undefined
      }
      pill={pending ? { label: t('clients.toApprove'), tone: 'warning' } : pack}
      onPress={() => navigation.navigate('Client', { clientId: client.id })}
    />
  );
}

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [recording, setRecording] = useState(false);
  const clients = useFilteredClients(useDeferredValue(search), filter);
  const packs = groupBy(usePacks().data, 'client_id');
  const narrowed = [search, ...Object.values(filter)].some(Boolean);
  const importing = {
    glyph: 'contacts',
    label: t('intake.contacts.title'),
    onPress: () => navigation.navigate('ImportContacts'),
  } as const;

  function showAll(): void {
    setSearch('');
    setFilter(NO_FILTER);
  }

  const empty = narrowed ? (
    <NothingYet
      glyph="search"
      title={t('clients.noMatchTitle')}
      message={t('clients.noMatchMessage')}
      action={{ label: t('clients.showAll'), onPress: showAll }}
    />
  ) : (
    <NothingYet
      glyph="clients"
      title={t('clients.emptyTitle')}
      message={t('clients.emptyMessage')}
      action={importing}
    />
  );

  return (
    <Screen
      title={t('clients.title')}
      scroll={false}
      actions={[
        importing,
        {
          glyph: 'scan',
          label: t('intake.scan.title'),
          onPress: () => navigation.navigate('ScanForm'),
        },
        { glyph: 'form', label: t('clients.forms'), onPress: () => navigation.navigate('Forms') },
      ]}
      add={{ label: t('clients.add'), onPress: () => navigation.navigate('ClientEditor') }}
      pinned={
        <>
          <SearchField label={t('clients.search')} value={search} onChangeText={setSearch} />
          <ClientFilters filter={filter} onChange={setFilter} />
        </>
      }
    >
      <QueryView read={clients}>
        {(shown) => (
          <RowList
            items={shown}
            keyOf={({ id }) => id}
            renderRow={(client) => (
              <ClientRow client={client} inPack={usableSessions(packs[client.id] ?? [], today)} />
            )}
            header={
              shown.length > 0 && (
                <GroupHeading
                  title={t('clients.count', { count: shown.length })}
                  action={{ label: t('clients.consent.record'), onPress: () => setRecording(true) }}
                />
              )
            }
            empty={empty}
            onRefresh={clients.refetch}
          />
        )}
      </QueryView>
      {recording && (
        <BulkConsent clients={clients.data ?? []} onClose={() => setRecording(false)} />
      )}
    </Screen>
  );
}
