import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Sheet } from '../../components/common';
import { ActivateTermSheet } from '../../components/credits/ActivateTermSheet';
import { OnlineButton } from '../../components/data';
import { QuickClientFields, useQuickClientForm } from '../../components/sync/QuickClientFields';
import { askToBuyCredits } from '../../data/credit-shortfall';
import { currentQueue, useQueue } from '../../data/queue/account-queue';
import type { QueueItem, Refusal } from '../../data/queue/items';
import { creditsNeeded } from '../../data/queue/order';
import { asDropIn, overCapacity } from '../../data/queue/plans';
import { useMoney, useStudio } from '../../data/sign-in';
import { newId } from '../../services/ids';

interface Props {
  item: QueueItem;
  refusal: Refusal;
}

/** Refusals that leave someone in the room with nothing to pay for their place. */
const UNPAID_FOR = ['pack_unavailable', 'not_booked', 'no_make_up'];

function EditClientSheet(props: {
  item: QueueItem & { kind: 'client' };
  onClose: () => void;
}): ReactElement {
  const { item, onClose } = props;
  const { t } = useTranslation();
  const form = useQuickClientForm({ ...item.client, phone: item.phone ?? '' });
  const save = form.submit(({ phone, ...name }) => {
    currentQueue().replace(item.id, { ...item, phone, client: { id: item.client.id, ...name } });
  });
  return (
    <Sheet
      title={t('sync.way.editClient')}
      onClose={onClose}
      footer={<ActionButton kind="main" label={t('common.save')} onPress={save} />}
    >
      <QuickClientFields form={form} clientId={item.client.id} />
    </Sheet>
  );
}

/** The remedy for this refusal, if it has one, and trying again for when it was put right elsewhere. */
export function WayOut({ item, refusal: { code } }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const balance = useStudio().credit_balance;
  const needed = useQueue(({ items }) => creditsNeeded(items));
  const [sheetOpen, setSheetOpen] = useState(false);
  const queue = currentQueue();
  const retry = (): void => queue.retry(code);
  const open = (): void => setSheetOpen(true);
  const close = (): void => setSheetOpen(false);

  async function buy(): Promise<void> {
    if (await askToBuyCredits({ needed, balance })) retry();
  }

  function remedy(): ReactElement | null {
    if (code === 'insufficient_credits') {
      return <OnlineButton compact label={t('sync.way.buy')} onPress={() => void buy()} />;
    }
    if (code === 'term_not_active') {
      return (
        <>
          <OnlineButton compact label={t('sync.way.activate')} onPress={open} />
          <ActivateTermSheet
            termId={item.session.term_id}
            visible={sheetOpen}
            onClose={close}
            onActivated={retry}
          />
        </>
      );
    }
    if (item.kind === 'client') {
      return (
        <>
          <ActionButton compact label={t('sync.way.editClient')} onPress={open} />
          {sheetOpen && <EditClientSheet item={item} onClose={close} />}
        </>
      );
    }
    if (code === 'class_full') {
      const override = (): void => queue.replace(item.id, overCapacity(item));
      return <ActionButton compact label={t('sync.way.override')} onPress={override} />;
    }
    if (item.kind === 'mark' && item.present === true && UNPAID_FOR.includes(code)) {
      const label = t('sync.way.dropIn', { amount: money(item.session.drop_in_price) });
      return (
        <ActionButton
          compact
          label={label}
          onPress={() => queue.replace(item.id, asDropIn(item, newId))}
        />
      );
    }
    return null;
  }

  return (
    <>
      {remedy()}
      <ActionButton compact kind="quiet" label={t('common.retry')} onPress={retry} />
    </>
  );
}
