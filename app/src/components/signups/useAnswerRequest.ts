import type { Acceptance, SignupRequest } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useAcceptRequest, useDeclineRequest } from '../../data/signups';
import { haptic } from '../../services/haptics';
import { toast } from '../common';

interface Answering {
  accept: (bookAs?: Acceptance['book_as']) => Promise<void>;
  decline: () => Promise<void>;
  accepting: boolean;
  declining: boolean;
}

/** With `notify`, the server tells the person, or lists them on Today as yet to be told. */
export function useAnswerRequest(request: SignupRequest, notify: boolean): Answering {
  const { t } = useTranslation();
  const accept = useAcceptRequest();
  const decline = useDeclineRequest();
  const { id, client_name } = request;

  function confirm(status: 'accepted' | 'declined'): void {
    haptic(status === 'accepted' ? 'success' : 'tick');
    toast({ message: t(`signups.answered.${status}`, { name: client_name }) });
  }

  return {
    accept: async (book_as) => {
      if (await accept.run({ id, body: { book_as, notify } })) confirm('accepted');
    },
    decline: async () => {
      if (await decline.run({ id, body: { notify } })) confirm('declined');
    },
    accepting: accept.busy,
    declining: decline.busy,
  };
}
