import type { ActionClient, CreditAction } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Sheet, StripeRow, Txt } from '../../components/common';
import { QueryView } from '../../components/data';
import { useActionClients } from '../../data/credits';
import { useNow, useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';
import { formatCredits } from '../../utils/credits';
import { formatInstant } from '../../utils/format';
import { actionTitle, refundPill } from './wording';

interface Props {
  action: CreditAction;
  onClose: () => void;
}

/** The clients behind one line of the ledger, each with the time left for a refund. */
export function ActionSheet({ action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const clients = useActionClients(action.seq);
  return (
    <Sheet title={actionTitle(action)} onClose={onClose}>
      <Txt variant="detail" tone="secondary">
        {t(action.delta < 0 ? 'billing.detail.charged' : 'billing.detail.refunded', {
          credits: formatCredits(Math.abs(action.delta)),
          when: formatInstant(action.created_at, timezone),
        })}
      </Txt>
      <QueryView read={clients}>
        {(loaded) => loaded.map((client) => <ClientRow key={client.client_id} client={client} />)}
      </QueryView>
      {clients.hasMore && (
        <ActionButton
          kind="quiet"
          label={t('billing.detail.more')}
          busy={clients.loadingMore}
          onPress={clients.loadMore}
        />
      )}
    </Sheet>
  );
}

function ClientRow({ client }: { client: ActionClient }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useStudio();
  const now = useNow();
  const { client_id, name, deleted, refunded_at, refundable_until } = client;
  const until =
    refundable_until &&
    t('billing.refund.until', { when: formatInstant(refundable_until, timezone) });
  return (
    <StripeRow
      title={shownName(name)}
      detail={until ?? (refunded_at === null ? undefined : formatInstant(refunded_at, timezone))}
      pill={refundPill(client, now)}
      onPress={deleted ? undefined : () => navigation.navigate('Client', { clientId: client_id })}
    />
  );
}
