import { type Client, fullName, type Session } from '@studio/core';
import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  FieldFrame,
  FilterChips,
  type Option,
  Segments,
  Sheet,
} from '../../components/common';
import { useCreditCost } from '../../components/credits/useCreditCost';
import { askToDiscard } from '../../components/editing/use-leave-guard';
import {
  type QuickClient,
  QuickClientFields,
  useQuickClientForm,
} from '../../components/sync/QuickClientFields';
import { HeldSeatNotice } from '../../components/signups/HeldSeatNotice';
import { useDropInPrice } from '../../data/bookings';
import { isOnline } from '../../data/connection';
import { askToBuyCredits } from '../../data/credit-shortfall';
import { useQueue } from '../../data/queue/account-queue';
import type { WalkIn } from '../../data/queue/plans';
import { useMoney } from '../../data/sign-in';
import type { RegisterControls } from './controls';
import { Namesakes } from './Namesakes';

export interface Arrival {
  id: string;
  first_name: string;
  last_name: string;
  phone?: string;
  isNew: boolean;
}

interface Props {
  controls: RegisterControls;
  session: Session;
  arrival: Arrival;
  packLeft: number;
  /** The session whose make-up would pay for this one. */
  missedSessionId: string | undefined;
  /** For a newcomer who turns out to be a client already. */
  onPickInstead: (client: Client) => void;
  onClose: () => void;
}

const PAID_BY = ['later', 'cash', 'card', 'transfer'] as const;

export function DropInSheet({
  controls,
  session,
  arrival,
  packLeft,
  missedSessionId,
  onPickInstead,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const price = useDropInPrice(session, arrival.id);
  const form = useQuickClientForm(arrival);
  const ways: (Option<WalkIn['way']> | false)[] = [
    missedSessionId !== undefined && { value: 'make_up', label: t('register.way.make_up') },
    packLeft > 0 && { value: 'pack', label: t('register.walkIn.pack', { count: packLeft }) },
    {
      value: 'drop_in',
      label: t('register.walkIn.dropIn', { amount: money(price) }),
    },
    { value: 'free', label: t('register.walkIn.free') },
  ];
  const options = compact(ways);
  const [chosen, setWay] = useState<WalkIn['way']>();
  const way = (options.find(({ value }) => value === chosen) ?? options[0])?.value ?? 'drop_in';
  const [paidBy, setPaidBy] = useState<(typeof PAID_BY)[number]>('later');
  const unsentIds = useQueue(({ items }) =>
    items.flatMap((item) =>
      item.kind === 'mark' && item.walk_in && item.session.term_id === session.term_id
        ? item.client.id
        : [],
    ),
  );
  const cost = useCreditCost(session.term_id, [arrival.id], unsentIds);
  const { isDirty } = form.formState;

  async function add({ phone, ...name }: QuickClient): Promise<void> {
    // With no signal they are let in, and wait under "Needs attention" if credits are short.
    if (cost.needed > cost.balance && isOnline() && !(await askToBuyCredits(cost))) return;
    const added = await controls.actions.addWalkIn({
      client: { id: arrival.id, ...name },
      contact: arrival.isNew ? { phone } : undefined,
      way,
      price,
      missedSessionId,
      paidBy: paidBy === 'later' ? undefined : paidBy,
    });
    if (added) onClose();
  }

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      title={arrival.isNew ? t('register.walkIn.newClient') : fullName(arrival)}
      onClose={() => void close()}
      footer={
        <ActionButton
          kind="main"
          label={t('register.walkIn.confirm')}
          note={cost.note}
          onPress={form.submit(add)}
        />
      }
    >
      <HeldSeatNotice sessions={[session]} clientIds={[arrival.id]} />
      {arrival.isNew && <QuickClientFields form={form} clientId={arrival.id} />}
      {arrival.isNew && <Namesakes form={form} onPick={onPickInstead} />}
      <FieldFrame label={t('register.walkIn.way')}>
        <FilterChips<WalkIn['way']>
          wrap
          label={t('register.walkIn.way')}
          value={way}
          onChange={setWay}
          options={options}
        />
      </FieldFrame>
      {way === 'drop_in' && Number(price) > 0 && (
        <FieldFrame label={t('register.walkIn.paid')}>
          <Segments
            label={t('register.walkIn.paid')}
            value={paidBy}
            onChange={setPaidBy}
            options={PAID_BY.map((value) => ({
              value,
              label: t(`register.walkIn.paidBy.${value}`),
            }))}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
