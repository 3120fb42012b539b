import { type Client, makeUpToUse, type Session, usableSessions } from '@studio/core';
import groupBy from 'lodash/groupBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientPicker } from '../../components/data';
import { usePacks } from '../../data/packs';
import { useQueue } from '../../data/queue/account-queue';
import { layOverMakeUps } from '../../data/queue/overlay-seats';
import type { RegisterLine } from '../../data/queue/overlay';
import { useMakeUps } from '../../data/seats';
import { newId } from '../../services/ids';
import type { RegisterControls } from './controls';
import { type Arrival, DropInSheet } from './DropInSheet';

interface Props {
  controls: RegisterControls;
  session: Session;
  onClose: () => void;
}

function newcomer(typed: string): Arrival {
  const [first_name = '', ...rest] = typed.split(/\s+/);
  const name = /\p{L}/u.test(typed)
    ? { first_name, last_name: rest.join(' '), phone: '' }
    : { first_name: '', last_name: '', phone: typed };
  return { ...name, id: newId(), isNew: true };
}

/** First who has walked in, then how they are paying. */
export function AddDropIn({ controls, session, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [arrival, setArrival] = useState<Arrival>();
  const packsOf = groupBy(usePacks().data, 'client_id');
  const packLeft = (clientId: string): number =>
    usableSessions(packsOf[clientId] ?? [], session.date);
  const makeUps = useMakeUps().data ?? [];
  const queued = useQueue(({ items }) => items);
  const makeUpOf = (clientId: string): string | undefined =>
    makeUpToUse(layOverMakeUps(makeUps, queued, clientId), session.date)?.session_id;
  const lineOf = (clientId: string): RegisterLine | undefined =>
    controls.store.getState().lines?.[clientId];

  if (arrival) {
    return (
      <DropInSheet
        key={arrival.id}
        {...{ controls, session, arrival, onClose }}
        packLeft={packLeft(arrival.id)}
        missedSessionId={makeUpOf(arrival.id)}
        onPickInstead={pick}
      />
    );
  }

  // Someone already booked stays in the list: hiding them would invite adding them twice.
  function pick({ id, first_name, last_name }: Client): void {
    const line = lineOf(id);
    if (line === undefined) {
      setArrival({ id, first_name, last_name, isNew: false });
      return;
    }
    onClose();
    if (line.present !== true) void controls.actions.toggle(id, true);
  }

  function detailOf({ id }: Client): string | undefined {
    const line = lineOf(id);
    if (line) return t(line.away ? 'register.walkIn.away' : 'register.walkIn.listed');
    if (makeUpOf(id)) return t('register.walkIn.hasMakeUp');
    return packLeft(id) > 0 ? t('register.walkIn.pack', { count: packLeft(id) }) : undefined;
  }

  return (
    <ClientPicker
      title={t('register.walkIn.add')}
      onClose={onClose}
      onPick={pick}
      onAddNew={(typed) => setArrival(newcomer(typed))}
      detailOf={detailOf}
    />
  );
}
