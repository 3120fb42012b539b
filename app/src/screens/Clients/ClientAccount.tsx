import { type Client, type ClientAccount as Account, fullName } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconRow, layout, Txt } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { AccountPaymentSheet } from '../../components/payments/AccountPaymentSheet';
import { RefundSheet } from '../../components/payments/RefundSheet';
import { boughtIn } from '../../components/revenue/wording';
import { useClientAccount } from '../../data/payments';
import { useMoney } from '../../data/sign-in';
import { ItemActions } from './ItemActions';
import { Section } from './Section';
import { StatementRow } from './StatementRow';

interface BalanceProps {
  client: Client;
  account: Account;
  onOpen: (refId: string) => void;
}

/** With what it is made of, as an old debt can be far down the statement. */
function Balance({ client, account, onOpen }: BalanceProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const [sheet, setSheet] = useState<'payment' | 'refund'>();
  const close = (): void => setSheet(undefined);
  const { owed, on_account } = account;
  const name = fullName(client);
  const debts = account.items.filter((item) => Number(item.owed) > 0);
  const owes = Number(owed) > 0;
  const holds = Number(on_account) > 0;
  const settled = holds
    ? t('payments.account.held', { amount: money(on_account) })
    : t('payments.account.clear');
  const button = { kind: 'outlined', compact: true } as const;
  return (
    <Card>
      <Txt variant="heading" tone={owes ? 'warning' : undefined}>
        {owes ? t('payments.standing.owes', { amount: money(owed) }) : settled}
      </Txt>
      {debts.length > 0 && (
        <View>
          {debts.map((debt) => (
            <IconRow
              key={debt.ref_id}
              label={boughtIn(debt)}
              detail={debt.in_draft ? t('revenue.notDue') : undefined}
              value={money(debt.owed)}
              onPress={() => onOpen(debt.ref_id)}
            />
          ))}
        </View>
      )}
      <View style={layout.wrap}>
        <OnlineButton
          {...button}
          label={t('payments.account.take')}
          onPress={() => setSheet('payment')}
        />
        {holds && (
          <OnlineButton
            {...button}
            label={t('payments.refund.action')}
            onPress={() => setSheet('refund')}
          />
        )}
      </View>
      {sheet === 'payment' && (
        <AccountPaymentSheet
          title={t('payments.account.from', { name })}
          clientId={client.id}
          owed={owed}
          onClose={close}
        />
      )}
      {sheet === 'refund' && (
        <RefundSheet
          title={t('payments.refund.to', { name })}
          clientId={client.id}
          onClose={close}
        />
      )}
    </Card>
  );
}

/** One balance, and the dated statement that leads to it. */
export function ClientAccount({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const read = useClientAccount(client.id);
  const [openId, setOpenId] = useState<string>();
  const itemOf = (refId?: string | null): Account['items'][number] | undefined =>
    read.data?.items.find(({ ref_id }) => ref_id === refId);
  const open = itemOf(openId);
  return (
    <>
      <Section
        title={t('payments.account.title')}
        none={t('payments.account.none')}
        read={{ ...read, data: read.data?.entries }}
        lead={read.data && <Balance client={client} account={read.data} onOpen={setOpenId} />}
      >
        {(entry) => <StatementRow entry={entry} item={itemOf(entry.ref_id)} onOpen={setOpenId} />}
      </Section>
      {open && (
        <ItemActions clientId={client.id} item={open} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
