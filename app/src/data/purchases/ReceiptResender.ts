import noop from 'lodash/noop';
import random from 'lodash/random';
import { useEffect } from 'react';

import { useOnline } from '../connection';
import { useStudio } from '../sign-in';
import { restorePurchases, sendWaitingReceipts } from './buying';
import { receiptsOf, useSavedReceipts } from './saved-receipts';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/** Picks up paid receipts after a crash or a new sign-in, and resends them until answered. */
export function ReceiptResender(): null {
  const { id: accountId } = useStudio();
  const online = useOnline();
  const waiting = useSavedReceipts((all) =>
    receiptsOf(accountId, all).some(({ refusal }) => refusal === undefined),
  );

  useEffect(() => {
    // A store that cannot be reached keeps its purchases; those on the phone are loaded first.
    restorePurchases(accountId).catch(noop);
  }, [accountId]);

  useEffect(() => {
    if (!online || !waiting) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const resendAfter = (pause: number): void => {
      timer = setTimeout(
        () => {
          void sendWaitingReceipts(accountId);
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
