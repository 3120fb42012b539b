import {
  type Day,
  type Instant,
  instantAt,
  type PaymentMethod,
  paymentMethods,
} from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rememberMethod, useLastMethod } from '../../data/payments';
import { useStudio, useToday } from '../../data/sign-in';
import { DateField, FieldFrame, layout, Segments } from '../common';

export interface TransferDetails {
  method: PaymentMethod;
  /** Left out for today, when the server's time applies. */
  paid_at?: Instant;
}

interface TransferFields {
  /** Takes half of a `layout.pair`. */
  dateField: ReactElement;
  methodField: ReactElement;
  /** What was chosen. Its method is where the next sheet starts. */
  confirm: () => TransferDetails;
}

/** How and when money changed hands. */
export function useTransferFields(kind: 'payment' | 'refund' = 'payment'): TransferFields {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const today = useToday();
  const [method, setMethod] = useState(useLastMethod());
  const [day, setDay] = useState<Day | null>(null);
  const methodLabel = t(kind === 'refund' ? 'payments.refund.method' : 'payments.method');
  return {
    dateField: (
      <DateField
        label={t('payments.date')}
        value={day ?? today}
        max={today}
        style={layout.half}
        onChange={setDay}
      />
    ),
    methodField: (
      <FieldFrame label={methodLabel}>
        <Segments
          label={methodLabel}
          options={paymentMethods.map((value) => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
      </FieldFrame>
    ),
    confirm() {
      rememberMethod(method);
      if (day === null || day === today) return { method };
      return { method, paid_at: instantAt(day, '12:00', timezone) };
    },
  };
}
