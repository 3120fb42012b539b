import { classColour, dayIn, packsStretchTo, type SignupRequest } from '@studio/core';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClient } from '../../data/clients';
import { useOnline } from '../../data/connection';
import { usePacks } from '../../data/packs';
import { useMoney, useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { space, TEXT_SCALE } from '../../theme';
import { formatShortDate } from '../../utils/format';
import { SharedDetailsNotice } from '../clients/SharedDetailsNotice';
import { ActionButton, CheckRow, StripeRow } from '../common';
import type { PillProps } from '../common/rows/Pill';
import { useCreditCost } from '../credits/useCreditCost';
import { OnlineButton } from '../data';
import { useAnswerRequest } from './useAnswerRequest';
import { askedFor } from './wording';

function standingPills(t: TFunction, request: SignupRequest): PillProps[] {
  const { booked, cancelled, place_freed, waiting, position } = request;
  if (cancelled) return [{ label: t('signups.cancelled'), tone: 'danger' }];
  if (booked) return [{ label: t('signups.booked'), glyph: 'check' }];
  if (place_freed) {
    return [
      {
        label: t(position === 1 ? 'signups.freed' : 'signups.freedNext'),
        tone: 'good',
        glyph: 'checkCircle',
      },
    ];
  }
  return waiting && position !== null
    ? [{ label: t('signups.position', { position }), tone: 'warning', glyph: 'waiting' }]
    : [];
}

/** One request with its answers. The row itself opens the client, whose form answers are there. */
export function RequestRow({ request }: { request: SignupRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const online = useOnline();
  const { timezone } = useStudio();
  const { client_id, session_id, date, booked, cancelled, waiting } = request;
  const client = useClient(client_id).data;
  const { note } = useCreditCost(request.term_id, [client_id]);
  const packs = usePacks(client_id).data ?? [];
  const [notify, setNotify] = useState(true);
  const { accept, decline, accepting, declining } = useAnswerRequest(request, notify);

  const hasPack = session_id !== null && date !== null && !booked && packsStretchTo(packs, [date]);
  const asked = t('signups.asked', {
    date: formatShortDate(dayIn(request.requested_at, timezone)),
  });
  const plainLabel = waiting ? 'signups.acceptFull' : 'signups.accept';
  const accepts = { compact: true, note, busy: accepting, disabled: declining };

  return (
    <StripeRow
      title={request.client_name}
      detail={askedFor(request)}
      stripe={classColour(request.name)}
      value={booked ? undefined : money(request.price)}
      pills={[...standingPills(t, request), { label: asked }]}
      onPress={() => navigation.navigate('Client', { clientId: client_id })}
    >
      {client && <SharedDetailsNotice client={client} tone="warning" />}
      <CheckRow label={t('signups.notify')} value={notify} onChange={setNotify} />
      {hasPack && !cancelled && (
        <OnlineButton
          {...accepts}
          label={t('signups.usePack')}
          onPress={() => void accept('pack')}
        />
      )}
      <View style={styles.answers}>
        <ActionButton
          compact
          kind={cancelled ? 'filled' : 'quiet'}
          label={t('signups.decline')}
          busy={declining}
          disabled={accepting || !online}
          style={styles.decline}
          onPress={() => void decline()}
        />
        {!cancelled && (
          <OnlineButton
            {...accepts}
            kind={waiting || hasPack ? 'outlined' : 'filled'}
            label={t(hasPack ? 'signups.acceptDropIn' : plainLabel)}
            style={styles.accept}
            onPress={() => void accept()}
          />
        )}
      </View>
    </StripeRow>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Side by side, Accept takes the spare room. Stacked, each takes its whole line.
  decline: { flexGrow: 1 },
  accept: { flexGrow: 100, flexBasis: 160 * TEXT_SCALE },
});
