import { type Acceptance, channelsTo, type Client, type SignupRequest } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useAcceptRequest, useDeclineRequest } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import { haptic } from '../../services/haptics';
import { ask } from '../common';
import { replyTo } from './wording';

interface Answering {
  accept: (bookAs?: Acceptance['book_as']) => Promise<void>;
  decline: () => Promise<void>;
  accepting: boolean;
  declining: boolean;
}

/** Answers a request, then offers to tell the person. */
export function useAnswerRequest(request: SignupRequest, client: Client | undefined): Answering {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accept = useAcceptRequest();
  const decline = useDeclineRequest();
  const { id, client_id, client_name } = request;

  async function offerToTell(status: 'accepted' | 'declined'): Promise<void> {
    haptic(status === 'accepted' ? 'success' : 'tick');
    const [channel] = client ? channelsTo(client) : [];
    const way = client && !channel ? 'inPerson' : 'byMessage';
    const wanted = await ask({
      title: t(`signups.tell.${status}`, { name: client_name }),
      message: t(`signups.tell.${way}.message`),
      confirmLabel: t(`signups.tell.${way}.confirm`),
      cancelLabel: t('signups.tell.skip'),
    });
    if (!wanted) return;
    if (way === 'inPerson') {
      navigation.navigate('Client', { clientId: client_id });
    } else {
      navigation.navigate('Compose', {
        ...(channel && { channel }),
        audience: { type: 'manual', client_ids: [client_id] },
        body: replyTo(request, status),
      });
    }
  }

  return {
    accept: async (book_as) => {
      if (await accept.run({ id, body: { book_as } })) await offerToTell('accepted');
    },
    decline: async () => {
      if (await decline.run({ id })) await offerToTell('declined');
    },
    accepting: accept.busy,
    declining: decline.busy,
  };
}
