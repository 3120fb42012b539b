import type { Client } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, MenuSheet } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { BulkConsent } from './BulkConsent';
import { BulkDelete } from './BulkDelete';

/** The list's heading, with what can be done to the clients it shows. */
export function ListActions({ clients }: { clients: Client[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'consent' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const count = clients.length;
  const message = (): void =>
    navigation.navigate('Compose', {
      audience: { type: 'manual', client_ids: clients.map(({ id }) => id) },
    });

  return (
    <>
      <GroupHeading
        title={t('clients.count', { count })}
        action={{ label: t('clients.many.actions'), onPress: () => setSheet('menu') }}
      />
      <MenuSheet
        visible={sheet === 'menu'}
        title={t('clients.count', { count })}
        onClose={close}
        items={[
          { glyph: 'messages', label: t('clients.many.message', { count }), onPress: message },
          {
            glyph: 'checkAll',
            label: t('clients.consent.record'),
            onPress: () => setSheet('consent'),
          },
          {
            glyph: 'delete',
            label: t('clients.many.remove'),
            danger: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      {sheet === 'consent' && <BulkConsent clients={clients} onClose={close} />}
      {sheet === 'delete' && <BulkDelete clients={clients} onClose={close} />}
    </>
  );
}
