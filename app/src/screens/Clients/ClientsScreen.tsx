import { type ReactElement, startTransition, useCallback, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SearchField } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { ClientFilters } from './ClientFilters';
import { ClientList, useImportAction } from './ClientList';
import { NO_FILTER } from './useFilteredClients';

interface SearchProps {
  search: string;
  onSearch: (search: string) => void;
}

/** The field alone takes each key at once, and the rest of the screen follows. */
function ClientSearch({ search, onSearch }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const [typed, showTyped] = useOptimistic(search);
  const type = (text: string): void =>
    startTransition(() => {
      showTyped(text);
      onSearch(text);
    });
  return <SearchField label={t('clients.search')} value={typed} onChangeText={type} />;
}

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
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
          <ClientSearch search={search} onSearch={setSearch} />
          <ClientFilters filter={filter} onChange={setFilter} />
        </>
      }
    >
      <ClientList search={search} filter={filter} onShowAll={showAll} />
    </Screen>
  );
}
