import type { CreditAction, TermStatement } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, NothingYet, RowList, Screen, Segments } from '../../components/common';
import { QueryView } from '../../components/data';
import { refreshReads } from '../../data/cache';
import { useBilling, useCreditActions, useCreditUsage, useStatements } from '../../data/credits';
import { useWaitingForCredits } from '../../data/waiting-for-credits';
import { ActionRow } from './ActionRow';
import { ActionSheet } from './ActionSheet';
import { BalanceCard } from './BalanceCard';
import { ChargingRules } from './ChargingRules';
import { ShopSection } from './ShopSection';
import { StatementRow } from './StatementRow';
import { StatementSheet } from './StatementSheet';
import { UpcomingCharges } from './UpcomingCharges';
import { WaitingList } from './WaitingList';
import { YearCard } from './YearCard';

const VIEWS = ['ledger', 'terms', 'rules'] as const;

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const billing = useBilling();
  const usage = useCreditUsage().data;
  const waiting = useWaitingForCredits();
  const lists = { ledger: useCreditActions(), terms: useStatements() };
  const [view, setView] = useState<(typeof VIEWS)[number]>('ledger');
  const [opened, setOpened] = useState<CreditAction | TermStatement | null>(null);
  const close = (): void => setOpened(null);
  const list = view === 'rules' ? undefined : lists[view];

  const withoutRows = list ? (
    <QueryView<unknown> quiet read={list}>
      {() => (
        <NothingYet
          glyph="receipt"
          title={t('billing.statement.noneTitle')}
          message={t('billing.statement.none')}
        />
      )}
    </QueryView>
  ) : (
    <ChargingRules />
  );

  return (
    <Screen title={t('billing.title')} help={t('billing.help')} scroll={false}>
      <QueryView read={billing}>
        {(loaded) => (
          <RowList<CreditAction | TermStatement>
            items={list?.data ?? []}
            keyOf={(item) => ('seq' in item ? String(item.seq) : item.term_id)}
            renderRow={(item) =>
              'seq' in item ? (
                <ActionRow action={item} onOpen={setOpened} />
              ) : (
                <StatementRow statement={item} onOpen={setOpened} />
              )
            }
            header={
              <>
                <BalanceCard balance={loaded.credit_balance} usage={usage} />
                {waiting.length > 0 && (
                  <WaitingList waiting={waiting} balance={loaded.credit_balance} />
                )}
                <UpcomingCharges
                  {...loaded}
                  upcoming={loaded.upcoming.filter(
                    ({ term_id }) => !waiting.some(({ key }) => key === term_id),
                  )}
                />
                <ShopSection />
                <GroupHeading title={t('billing.explained')} />
                {usage && usage.credits > 0 && <YearCard {...usage} />}
                <Segments
                  label={t('billing.explained')}
                  options={VIEWS.map((value) => ({ value, label: t(`billing.views.${value}`) }))}
                  value={view}
                  onChange={setView}
                />
              </>
            }
            empty={withoutRows}
            onRefresh={refreshReads}
            onEndReached={list?.loadMore}
          />
        )}
      </QueryView>
      {opened &&
        ('seq' in opened ? (
          <ActionSheet action={opened} onClose={close} />
        ) : (
          <StatementSheet statement={opened} onClose={close} />
        ))}
    </Screen>
  );
}
