import { addDays, type Day, type Instant } from './calendar';
import { proRataPrice } from './coverage';
import { meetingDays } from './occurrences';

interface ClassToJoin {
  term: { start_date: Day; end_date: Day; exclusion_dates: readonly Day[] };
  weekday: number;
  /** In minor units. */
  termPrice: number;
  /** All of the class's, past and cancelled ones too. */
  sessions: readonly { date: Day; starts_at: Instant; status: string; moved: boolean }[];
}

export interface JoiningTerms {
  /** Null before the term begins: the place is for all of it. */
  starts_on: Day | null;
  /** Pro rata, in minor units. */
  price: number;
}

/** From when someone who joins now has a place, and at what price. Every quote comes from here. */
export function joiningTerms(
  { term, weekday, termPrice, sessions }: ClassToJoin,
  { now, today }: { now: Instant; today: Day },
): JoiningTerms {
  const missedToday = sessions.some(({ date, starts_at }) => date === today && starts_at <= now);
  const firstDay = missedToday ? addDays(today, 1) : today;
  const starts_on = today < term.start_date ? null : firstDay;
  const days = meetingDays(term, weekday, sessions);
  return { starts_on, price: proRataPrice(termPrice, days, starts_on) };
}

interface ClientPlace {
  client_id: string;
  class_id: string;
  /** Null for a term place. */
  session_id: string | null;
}

/** The rest of a cancelled booking's price, while some of that stands. In minor units. */
export type PriceLimit = ClientPlace & { at_most: number };

/** Cancelling and booking the same place again never bills twice. */
export function priceWithin(
  limits: readonly PriceLimit[],
  { client_id, class_id, session_id }: ClientPlace,
  usual: number,
): number {
  const own = limits.filter(
    (limit) =>
      limit.client_id === client_id &&
      limit.class_id === class_id &&
      limit.session_id === session_id,
  );
  return Math.min(usual, ...own.map(({ at_most }) => at_most));
}
