import type { CancellationSums, CancellationTarget, Compensation, Removal } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useMoney, useStudio } from '../../data/sign-in';
import { fetchCancellationSums } from '../../data/timetable';
import { CompensationChoice } from './CompensationChoice';
import { confirmRemoval } from './confirmRemoval';
import { foresee } from './foresee';
import { offerMessage } from './tellBooked';
import { whatClientsGet } from './whatClientsGet';

interface CallOff {
  target: CancellationTarget;
  title: string;
  /** Sentences about what goes. */
  effects: (sums: CancellationSums) => (string | false)[];
  confirmLabel: string;
  /** Resolves to nothing if the server did not do it. */
  run: (body: { compensate: Compensation }) => Promise<object | undefined>;
  done: (sums: CancellationSums) => string;
  /** The message to clients, around the sentences that say what they get. */
  body: (gets: string) => string;
}

function removalOf(target: CancellationTarget): Removal {
  return 'class_id' in target ? { ...target, action: 'end' } : target;
}

/** Asks what term clients get and shows the sums, cancels, then drafts a message that says so. */
export function useCallOff(): (callOff: CallOff) => Promise<void> {
  const { t } = useTranslation();
  const money = useMoney();
  const { make_ups_per_term } = useStudio();

  /** A make-up is little use once the class or term is over. */
  const suggestionFor = (target: CancellationTarget): Compensation => {
    if ('class_id' in target || 'term_id' in target) return 'money';
    return make_ups_per_term > 0 ? 'make_up' : 'none';
  };

  return async ({ target, title, effects, confirmLabel, run, done, body }) => {
    const sums = await foresee(fetchCancellationSums(target));
    if (sums === undefined) return;
    const { term_clients, single_bookings, places_ended, client_ids } = sums;
    let compensate = term_clients > 0 ? suggestionFor(target) : 'none';
    const choose = (chosen: Compensation): void => {
      compensate = chosen;
    };
    const confirmed = await confirmRemoval(removalOf(target), {
      title,
      confirmLabel,
      effects: [
        ...effects(sums),
        single_bookings > 0 && t('schedule.cancel.singles', { count: single_bookings }),
        places_ended > 0 &&
          t('schedule.cancel.placesEnded', {
            count: places_ended,
            total: money(sums.price_dropped),
          }),
      ],
      children: term_clients > 0 && (
        <CompensationChoice sums={sums} first={compensate} onChange={choose} />
      ),
    });
    if (!confirmed || !(await run({ compensate }))) return;
    await offerMessage({
      title: done(sums),
      count: client_ids.length,
      audience:
        'session_id' in target
          ? { type: 'session', id: target.session_id }
          : { type: 'manual', client_ids },
      body: body(whatClientsGet(sums, compensate, money)),
    });
  };
}
