import type { Day, RegisterEntry, Session } from '@studio/core';
import { t } from 'i18next';
import uniq from 'lodash/uniq';

import { ApiError } from '../../data/api';
import { readRegisterNow } from '../../data/register/reads';
import type { StackParams } from '../../navigation/routes';
import { navigationRef } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import { ask, toast } from '../common';

interface Offer extends Required<Omit<NonNullable<StackParams['Compose']>, 'channel'>> {
  /** What has just happened. */
  title: string;
  count: number;
}

/** Says what happened and, if anyone was booked, offers to tell them. */
export async function offerMessage({ title, count, audience, body }: Offer): Promise<void> {
  if (count === 0) {
    toast({ message: title });
    return;
  }
  const wanted = await ask({
    title,
    message: t('schedule.tell.message', { count }),
    confirmLabel: t('schedule.tell.confirm'),
    cancelLabel: t('schedule.tell.later'),
  });
  if (wanted) navigationRef.navigate('Compose', { audience, body });
}

/** Who is on each session's register. */
type BookedOn = Map<string, RegisterEntry[]>;

/** Read before cancelling, which takes drop-ins off the register. Says so if it cannot be read. */
export async function readBookedOn(sessions: readonly Session[]): Promise<BookedOn | undefined> {
  const taken = sessions.filter((session) => session.status !== 'cancelled');
  try {
    const registers = await Promise.all(taken.map(({ id }) => readRegisterNow(id)));
    return new Map(
      registers.map(({ session, entries }) => [
        session.id,
        entries.filter(({ client }) => client.deleted_at === null),
      ]),
    );
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    toast({ message: t('schedule.tell.unread') });
    return undefined;
  }
}

export function entriesOf(sessions: readonly Session[], bookedOn: BookedOn): RegisterEntry[] {
  return sessions.flatMap(({ id }) => bookedOn.get(id) ?? []);
}

export function listDays(sessions: readonly { date: Day }[]): string {
  return uniq(sessions.map(({ date }) => formatDay(date))).join(', ');
}

/** Offers one message to everyone who was booked on any of the lost sessions. */
export function offerNoClassesMessage(
  title: string,
  lost: readonly Session[],
  bookedOn: BookedOn,
  body: string = t('schedule.cancelDay.body', { days: listDays(lost) }),
): Promise<void> {
  const client_ids = uniq(entriesOf(lost, bookedOn).map(({ client }) => client.id));
  return offerMessage({
    title,
    count: client_ids.length,
    audience: { type: 'manual', client_ids },
    body,
  });
}

/** ` at Village Hall`, for a message. Nothing if there is no place to name. */
export function atPlace(location: string): string {
  return location === '' ? '' : t('schedule.edit.atPlace', { location });
}
