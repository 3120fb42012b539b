import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchField } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { ClientFilters } from './ClientFilters';
import { ClientList, useImportAction } from './ClientList';
import { NO_FILTER } from './useFilteredClients';

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  // The field takes each key at once, and the list follows.
  const sought = useDeferredValue(search);
  const importing = useImportAction();
  const showAll = useCallback(() => {
    setSearch('');
    setFilter(NO_FILTER);
  }, []);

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
      <ClientList search={sought} filter={filter} onShowAll={showAll} />
    </Screen>
  );
}
