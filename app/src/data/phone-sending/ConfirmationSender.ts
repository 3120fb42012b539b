import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useOnline } from '../connection';
import { useStudio } from '../sign-in';
import { loadConfirmations, sendConfirmation, useConfirmations } from './confirmations';

const RETRY_MS = 15_000;

/** While signed in, tells the server what was sent from this phone, oldest first. */
export function ConfirmationSender(): null {
  const { id: accountId } = useStudio();
  const online = useOnline();
  const next = useConfirmations().find(({ heard }) => !heard);

  useEffect(() => {
    loadConfirmations(accountId).catch(noop);
  }, [accountId]);

  useEffect(() => {
    if (!online || !next) return undefined;
    const send = (): void => void sendConfirmation(accountId, next).catch(noop);
    send();
    const retry = setInterval(send, RETRY_MS);
    return () => clearInterval(retry);
  }, [accountId, online, next]);

  return null;
}
