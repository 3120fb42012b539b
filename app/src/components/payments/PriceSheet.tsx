import { packFields, type StatementItem } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePriceBooking } from '../../data/bookings';
import { useUpdatePack } from '../../data/packs';
import { useMoney } from '../../data/sign-in';
import { Sheet } from '../common';
import { OnlineButton } from '../data';
import { FormMoney, useZodForm } from '../editing';

const priceField = packFields.pick({ price: true });

interface Props {
  title: string;
  item: StatementItem;
  onClose: () => void;
}

export function PriceSheet({ title, item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const form = useZodForm(priceField, { price: item.price });
  const ofBooking = usePriceBooking({ form });
  const ofPack = useUpdatePack({ form });
  // A place paid for with a pack session has the type too, but belongs to a term.
  const change = item.term_name === null ? ofPack : ofBooking;

  const save = form.submit(async (body) => {
    if (await change.run({ id: item.ref_id, body })) onClose();
  });

  const button = (
    <OnlineButton kind="main" label={t('payments.price.save')} busy={change.busy} onPress={save} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={button}>
      <FormMoney
        form={form}
        name="price"
        label={t('payments.price.label')}
        hint={
          Number(item.paid) > 0 ? t('payments.price.hint', { amount: money(item.paid) }) : undefined
        }
      />
    </Sheet>
  );
}
