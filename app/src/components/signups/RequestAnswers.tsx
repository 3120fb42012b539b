import { packsStretchTo, type SignupRequest } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/clients';
import { useOnline } from '../../data/connection';
import { usePacks } from '../../data/packs';
import { space, TEXT_SCALE } from '../../theme';
import { SharedDetailsNotice } from '../clients/SharedDetailsNotice';
import { ActionButton, CheckRow } from '../common';
import { useCreditCost } from '../credits/useCreditCost';
import { OnlineButton } from '../data';
import { standingOf } from './groups';
import { useAnswerRequest } from './useAnswerRequest';

export function RequestAnswers({ request }: { request: SignupRequest }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { client_id, session_id, date, booked, waiting, needs_credit } = request;
  const client = useClient(client_id).data;
  const { note } = useCreditCost(request.term_id, [client_id]);
  const packs = usePacks(client_id).data ?? [];
  const [notify, setNotify] = useState(true);
  const { accept, decline, offer, busy } = useAnswerRequest(request, notify);

  const hasPack = session_id !== null && date !== null && !booked && packsStretchTo(packs, [date]);
  const standing = standingOf(request);
  const isOffered = standing === 'offered';
  const mayOffer = standing === 'freed' && !needs_credit;
  const plainLabel = waiting ? 'signups.acceptFull' : mayOffer ? 'signups.book' : 'signups.accept';
  const button = (action: typeof busy): { compact: true; busy: boolean; disabled: boolean } => ({
    compact: true,
    busy: busy === action,
    disabled: !online || (busy !== null && busy !== action),
  });

  return (
    <>
      {client && <SharedDetailsNotice client={client} tone="warning" />}
      {!isOffered && <CheckRow label={t('signups.notify')} value={notify} onChange={setNotify} />}
      {mayOffer && (
        <OnlineButton
          {...button('offer')}
          label={t('signups.offer')}
          onPress={() => void offer()}
        />
      )}
      {hasPack && (
        <OnlineButton
          {...button('accept')}
          kind={standing === 'open' ? 'filled' : 'outlined'}
          label={t('signups.usePack')}
          note={note}
          onPress={() => void accept('pack')}
        />
      )}
      <View style={styles.answers}>
        <ActionButton
          {...button('decline')}
          kind="quiet"
          label={t(isOffered ? 'signups.saidNo' : 'signups.decline')}
          style={styles.decline}
          onPress={() => void decline()}
        />
        <OnlineButton
          {...button('accept')}
          kind={(standing === 'open' && !hasPack) || needs_credit ? 'filled' : 'outlined'}
          label={t(hasPack ? 'signups.acceptDropIn' : isOffered ? 'signups.saidYes' : plainLabel)}
          note={note}
          style={styles.accept}
          onPress={() => void accept(hasPack ? 'drop_in' : undefined)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Side by side, Accept takes the spare room. Stacked, each takes its whole line.
  decline: { flexGrow: 1 },
  accept: { flexGrow: 100, flexBasis: 160 * TEXT_SCALE },
});
