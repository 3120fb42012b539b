import { type Client, filterBySearch, formatPhone, fullName } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useClients } from '../../data/clients';
import { useStudio } from '../../data/sign-in';
import { IconRow, layout, SearchField, Sheet, Txt } from '../common';
import { QueryView } from './QueryView';

interface Props {
  title: string;
  onPick: (client: Client) => void;
  onClose: () => void;
  /** Offers to add someone who is not listed, passing on what was typed. */
  onAddNew?: (typed: string) => void;
  /** Changes who is offered, such as to leave out those already booked. */
  adjust?: (clients: Client[]) => Client[];
  /** A row's second line. By default the phone number or email. */
  detailOf?: (client: Client) => string | undefined;
}

/** A sheet that searches the clients on the phone. It shows for as long as it is mounted. */
export function ClientPicker({
  title,
  onPick,
  onClose,
  onAddNew,
  adjust,
  detailOf,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const [search, setSearch] = useState('');
  const clients = useClients();
  const typed = search.trim();
  const addNew = onAddNew && (
    <IconRow
      glyph="addClient"
      label={
        typed === ''
          ? t('shell.clientPicker.addNew')
          : t('shell.clientPicker.addNamed', { name: typed })
      }
      onPress={() => onAddNew(typed)}
    />
  );

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField label={t('shell.clientPicker.search')} value={search} onChangeText={setSearch} />
      {typed === '' && addNew}
      <QueryView read={clients} quiet>
        {(all) => (
          <FlatList
            style={layout.fill}
            keyboardShouldPersistTaps="handled"
            data={filterBySearch(adjust?.(all) ?? all, search)}
            keyExtractor={(client) => client.id}
            renderItem={({ item }) => (
              <IconRow
                label={fullName(item)}
                detail={
                  detailOf?.(item) ??
                  (item.phone && formatPhone(item.phone, country)) ??
                  item.email ??
                  undefined
                }
                onPress={() => onPick(item)}
              />
            )}
            ListEmptyComponent={
              <Txt tone="secondary" centred>
                {t(typed === '' ? 'shell.clientPicker.none' : 'shell.clientPicker.noMatch')}
              </Txt>
            }
            // Under the matches, so that a hurried tap on the first row never makes a duplicate.
            ListFooterComponent={typed === '' ? null : addNew}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
