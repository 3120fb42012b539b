import { creditApi } from '@studio/core';
import i18next from 'i18next';
import memoize from 'lodash/memoize';

import { toast } from '../../components/common';
import { billingFor } from '../../services/billing';
import { formatCredits } from '../../utils/credits';
import { call } from '../api';
import { currentAccountId } from '../sign-in';
import { finishWaiting } from '../waiting-for-credits';
import { Buyer } from './buying';

export const buyerFor: (accountId: string) => Buyer = memoize(
  (accountId: string) =>
    new Buyer({
      accountId,
      billing: billingFor(accountId),
      // Another account's token would put the credits in the wrong studio.
      redeem: (body) =>
        currentAccountId() === accountId
          ? call(creditApi.redeem, { body })
          : Promise.reject(new Error('The account that made this purchase is not signed in.')),
      async onAdded({ credit_balance }) {
        const credits = formatCredits(credit_balance);
        // At once, so that it never replaces the news of an action that the new balance let go on.
        toast({ message: i18next.t('credits.store.added', { credits }) });
        if (await finishWaiting()) toast({ message: i18next.t('credits.store.addedForWaiting') });
      },
    }),
);
