import type { Acceptance, SignupRequest } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useAcceptRequest, useDeclineRequest, useOfferPlace } from '../../data/signups';
import { haptic } from '../../services/haptics';
import { ask, toast } from '../common';
import { standingOf } from './groups';

interface Answering {
  accept: (bookAs?: Acceptance['book_as']) => Promise<void>;
  decline: () => Promise<void>;
  offer: () => Promise<void>;
  busy: 'accept' | 'decline' | 'offer' | null;
}

/** With `notify`, the server tells the person, or lists them on Today as yet to be told. */
export function useAnswerRequest(request: SignupRequest, notify: boolean): Answering {
  const { t } = useTranslation();
  const writes = {
    accept: useAcceptRequest(),
    decline: useDeclineRequest(),
    offer: useOfferPlace(),
  };
  const { id, client_name: name, out_of_turn } = request;
  // Once they have been asked, a no that she enters is theirs.
  const reason = standingOf(request) === 'offered' ? 'client' : 'instructor';

  function confirm(outcome: 'accepted' | 'offered' | typeof reason): void {
    haptic(outcome === 'accepted' ? 'success' : 'tick');
    toast({ message: t(`signups.answered.${outcome}`, { name }) });
  }

  function mayJumpQueue(): Promise<boolean> {
    return ask({
      title: t('signups.outOfTurn.title', { name }),
      message: t('signups.outOfTurn.message'),
      confirmLabel: t('signups.outOfTurn.confirm'),
    });
  }

  return {
    accept: async (book_as) => {
      if (out_of_turn && !(await mayJumpQueue())) return;
      if (await writes.accept.run({ id, body: { book_as, notify } })) confirm('accepted');
    },
    decline: async () => {
      const body = { reason, notify: notify && reason === 'instructor' } as const;
      if (await writes.decline.run({ id, body })) confirm(reason);
    },
    offer: async () => {
      if (await writes.offer.run({ id })) confirm('offered');
    },
    busy: (['accept', 'decline', 'offer'] as const).find((write) => writes[write].busy) ?? null,
  };
}
