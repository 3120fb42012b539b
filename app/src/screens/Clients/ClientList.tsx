import { type Client, formatPhone, fullName, usableSessions } from '@studio/core';
import groupBy from 'lodash/groupBy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type GlyphAction, NothingYet, RowList, StripeRow } from '../../components/common';
import { QueryView } from '../../components/data';
import { usePacks } from '../../data/packs';
import { useStudio, useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted } from '../../utils/format';
import { ListActions } from './ListActions';
import { type ClientFilter, useFilteredClients } from './useFilteredClients';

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

export function useImportAction(): GlyphAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    glyph: 'contacts',
    label: t('intake.contacts.title'),
    onPress: () => navigation.navigate('ImportContacts'),
  };
}

interface Props {
  search: string;
  filter: ClientFilter;
  onShowAll: () => void;
}

export const ClientList = memo(function ClientList({
  search,
  filter,
  onShowAll,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const importing = useImportAction();
  const clients = useFilteredClients(search, filter);
  const packs = groupBy(usePacks().data, 'client_id');
  const narrowed = [search, ...Object.values(filter)].some(Boolean);

  const empty = narrowed ? (
    <NothingYet
      glyph="search"
      title={t('clients.noMatchTitle')}
      message={t('clients.noMatchMessage')}
      action={{ label: t('clients.showAll'), onPress: onShowAll }}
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
    <QueryView read={clients}>
      {(shown) => (
        <RowList
          // New results start at the top, and draw only one screenful at first.
          key={search}
          still={narrowed}
          items={shown}
          keyOf={({ id }) => id}
          renderRow={(client) => (
            <ClientRow client={client} inPack={usableSessions(packs[client.id] ?? [], today)} />
          )}
          header={shown.length > 0 && <ListActions clients={shown} />}
          empty={empty}
          onRefresh={clients.refetch}
        />
      )}
    </QueryView>
  );
});
