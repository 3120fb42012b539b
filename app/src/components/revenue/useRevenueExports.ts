import type { Period, Revenue } from '@studio/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../data/api';
import { fetchPaymentsCsv, fetchUnpaidCsv } from '../../data/revenue';
import { useMoney, useStudio, useToday } from '../../data/sign-in';
import { printHtml } from '../../services/printing';
import { shareFile } from '../../services/sharing';
import { toast } from '../common';
import { summaryHtml } from './summaryHtml';
import { unpaidHtml } from './unpaidHtml';

interface RevenueExports {
  print: (revenue: Revenue) => void;
  shareCsv: () => void;
  sharing: boolean;
}

/** The period's summary and payments, or else what is unpaid today. */
export function useRevenueExports(period: Period, unpaid: boolean): RevenueExports {
  const { t } = useTranslation();
  const { name: studioName } = useStudio();
  const today = useToday();
  const money = useMoney();

  function onError(error: Error): void {
    toast({ message: error instanceof ApiError ? error.message : t('revenue.failed') });
  }

  const nameParts = unpaid ? ['unpaid', today] : ['payments', period.from, period.to];
  const pageOf = unpaid ? unpaidHtml : summaryHtml;
  const csv = useMutation({
    networkMode: 'always',
    onError,
    mutationFn: async () =>
      shareFile({
        name: `${nameParts.filter(Boolean).join('-')}.csv`,
        mimeType: 'text/csv',
        content: await (unpaid ? fetchUnpaidCsv() : fetchPaymentsCsv(period)),
      }),
  });

  return {
    print: (revenue) =>
      void printHtml(pageOf({ studioName, period, today, revenue, money })).catch(onError),
    shareCsv: () => csv.mutate(),
    sharing: csv.isPending,
  };
}
