import { type ClientPurchase, fold, type Revenue } from '@studio/core';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  Glyph,
  GroupHeading,
  NothingYet,
  Notice,
  RowList,
  SearchField,
  StripeRow,
  Touch,
  Txt,
} from '../../components/common';
import { useMatches } from '../../components/common/fields/option';
import { AccountPaymentSheet } from '../../components/payments/AccountPaymentSheet';
import { boughtIn } from '../../components/revenue/wording';
import { refreshReads } from '../../data/cache';
import { useMoney, useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { size, space } from '../../theme';
import { shownName } from '../../utils/clients';
import { dotted } from '../../utils/format';
import { OnAccount } from './OnAccount';

/** More rows than this do not fit a screen. */
const SHORT_LIST = 7;

function RemindButton({ due }: { due: ClientPurchase[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const client_ids = uniq(due.flatMap((debt) => (debt.client_deleted ? [] : debt.client_id)));
  if (client_ids.length === 0) return null;
  const reminder = t('revenue.unpaid.reminder');
  return (
    <ActionButton
      kind="outlined"
      glyph="messages"
      label={t('revenue.unpaid.message', { count: client_ids.length })}
      onPress={() =>
        navigation.navigate('Compose', {
          audience: { type: 'manual', client_ids },
          body: studio.how_to_pay ? `${reminder}\n${t('revenue.unpaid.howToPay')}` : reminder,
        })
      }
    />
  );
}

function DraftHeading({ total, count }: { total: string; count: number }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <View style={styles.draftHeading}>
      <GroupHeading
        title={t('revenue.unpaid.draftTitle', { amount: money(total) })}
        count={t('revenue.unpaid.count', { count })}
      />
      <Txt variant="detail" tone="secondary">
        {t('revenue.unpaid.draftHint')}
      </Txt>
    </View>
  );
}

/** The debts that match a search, by name, with those of draft terms last. */
function useListed(unpaid: ClientPurchase[], query: string): readonly ClientPurchase[] {
  const options = useMemo(() => {
    const named = unpaid.map((debt) => ({
      ...debt,
      value: debt.ref_id,
      label: shownName(debt.client_name),
      detail: boughtIn(debt),
    }));
    return sortBy(named, 'in_draft', ({ label }) => fold(label));
  }, [unpaid]);
  return useMatches(options, query);
}

function TickBox(props: {
  debt: ClientPurchase;
  ticked: boolean;
  onPress: () => void;
}): ReactElement {
  const { debt, ticked, onPress } = props;
  const { t } = useTranslation();
  const label = t('revenue.unpaid.tick', {
    name: shownName(debt.client_name),
    what: boughtIn(debt),
  });
  return (
    <Touch
      role="checkbox"
      aria-checked={ticked}
      label={label}
      onPress={onPress}
      style={styles.tick}
    >
      {ticked ? (
        <Glyph name="checkSquare" size={26} tone="accent" weight="fill" />
      ) : (
        <Glyph name="square" size={26} tone="muted" />
      )}
    </Touch>
  );
}

interface Props {
  revenue: Revenue;
  /** The bookings and packs to record together. */
  ticked: string[];
  onTick: (refId: string) => void;
}

export function UnpaidList({ revenue, ticked, onTick }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const [settling, setSettling] = useState<ClientPurchase>();
  const [query, setQuery] = useState('');
  const { unpaid, due_total, draft_total } = revenue;
  const due = unpaid.filter(({ in_draft }) => !in_draft);
  const listed = useListed(unpaid, query);
  const firstInDraft = listed.find(({ in_draft }) => in_draft);
  const close = (): void => setSettling(undefined);

  const header = (
    <>
      <OnAccount revenue={revenue} />
      {due.length > 0 && (
        <GroupHeading
          title={t('revenue.unpaid.title', { amount: money(due_total) })}
          count={t('revenue.unpaid.count', { count: due.length })}
        />
      )}
      {due.length === 0 && unpaid.length > 0 && (
        <Notice tone="good" message={t('revenue.unpaid.noneDue')} />
      )}
      <RemindButton due={due} />
      {(unpaid.length > SHORT_LIST || query !== '') && (
        <SearchField label={t('revenue.unpaid.search')} value={query} onChangeText={setQuery} />
      )}
    </>
  );
  return (
    <>
      <RowList
        items={listed}
        keyOf={({ ref_id }) => ref_id}
        header={header}
        onRefresh={refreshReads}
        empty={
          unpaid.length > 0 ? (
            <Txt tone="secondary" centred>
              {t('common.noMatches')}
            </Txt>
          ) : (
            <NothingYet
              glyph="checkCircle"
              tone="good"
              title={t('revenue.unpaid.none')}
              message={t('revenue.unpaid.noneHint')}
            />
          )
        }
        renderRow={(debt) => (
          <>
            {debt === firstInDraft && (
              <DraftHeading total={draft_total} count={unpaid.length - due.length} />
            )}
            <StripeRow
              title={shownName(debt.client_name)}
              detail={boughtIn(debt)}
              value={money(debt.amount)}
              // Once the name is erased, the title says so.
              pills={
                debt.client_deleted && debt.client_name
                  ? [{ label: t('common.deletedClient') }]
                  : []
              }
              onPress={() => setSettling(debt)}
              trailing={
                <TickBox
                  debt={debt}
                  ticked={ticked.includes(debt.ref_id)}
                  onPress={() => onTick(debt.ref_id)}
                />
              }
            />
          </>
        )}
      />
      {settling && (
        <AccountPaymentSheet
          title={dotted(shownName(settling.client_name), settling.name)}
          clientId={settling.client_id}
          refId={settling.ref_id}
          owed={settling.amount}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  draftHeading: { gap: space.xs, marginBottom: space.md },
  tick: { width: size.field, height: size.row, alignItems: 'center', justifyContent: 'center' },
});
