import { MINUTE_MS } from '@studio/core';
import { focusManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import random from 'lodash/random';
import { useEffect } from 'react';

import { useOnline } from '../connection';
import { useStudio } from '../sign-in';
import { buyerFor } from './account-buyer';
import { usePendingPurchase } from './pending-purchase';
import { receiptsOf, useSavedReceipts } from './saved-receipts';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/** A store that cannot be reached keeps its purchases; those on the phone are loaded first. */
function askStore(accountId: string): void {
  buyerFor(accountId).restore().catch(noop);
}

/**
 * Picks up paid receipts after a crash, a new sign-in or a purchase that completed later, and
 * resends them until they are answered.
 */
export function ReceiptResender(): null {
  const { id: accountId } = useStudio();
  const online = useOnline();
  const waiting = useSavedReceipts((all) =>
    receiptsOf(accountId, all).some(({ refusal }) => refusal === undefined),
  );
  const pending = usePendingPurchase((all) => all[accountId] ?? false);

  useEffect(() => {
    askStore(accountId);
    return focusManager.subscribe((focused) => {
      if (focused) askStore(accountId);
    });
  }, [accountId]);

  useEffect(() => {
    if (!pending) return undefined;
    const timer = setInterval(() => askStore(accountId), MINUTE_MS);
    return () => clearInterval(timer);
  }, [accountId, pending]);

  useEffect(() => {
    if (!online || !waiting) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const resendAfter = (pause: number): void => {
      timer = setTimeout(
        () => {
          void buyerFor(accountId).sendWaiting();
          resendAfter(Math.min(pause * 2, LONGEST_PAUSE_MS));
        },
        pause * random(0.8, 1.2),
      );
    };
    resendAfter(FIRST_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [accountId, online, waiting]);

  return null;
}
