/** The rules of seats written a second time, naively, sharing no code with the server or core. */

export const CAPACITY = 3;
const MAKE_UPS_A_TERM = 2;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface Single {
  id: string;
  client: string;
  makeUp?: ModelMakeUp;
}

export interface ModelSession {
  class: string;
  date: string;
  time: string;
  off: 'by hand' | 'day off' | null;
  /** Term clients. */
  seats: Map<string, 'booked' | 'away'>;
  singles: Single[];
  lost: Single[];
}

export interface ModelMakeUp {
  client: string;
  missed: ModelSession;
  reason: 'away' | 'cancelled' | 'kept';
  spent: boolean;
  exchanged: boolean;
}

/** The code that the server should refuse with, or nothing once the change has been made. */
type Verdict = string | undefined;

export class SeatModel {
  makeUps: ModelMakeUp[] = [];
  daysOff: string[] = [];

  constructor(
    readonly sessions: ModelSession[],
    private readonly now: string,
    private readonly lastDay: string,
  ) {}

  booked({ seats, singles }: ModelSession): string[] {
    const coming = [...seats].filter(([, state]) => state === 'booked').map(([client]) => client);
    return [...coming, ...singles.map(({ client }) => client)];
  }

  usable(client: string): ModelMakeUp[] {
    const order = ({ missed }: ModelMakeUp): string => {
      const monthOn = new Date(Date.parse(missed.date) + 28 * DAY_MS).toISOString().slice(0, 10);
      return (monthOn > this.lastDay ? monthOn : this.lastDay) + missed.date + missed.time;
    };
    return this.makeUps
      .filter((each) => each.client === client && !each.spent && !each.exchanged)
      .sort((a, b) => order(a).localeCompare(order(b)));
  }

  private isFull(session: ModelSession): boolean {
    return this.booked(session).length >= CAPACITY;
  }

  private isIn({ seats, singles }: ModelSession, client: string): boolean {
    return seats.has(client) || singles.some((single) => single.client === client);
  }

  private makeUpFor(missed: ModelSession, client: string): ModelMakeUp | undefined {
    return this.makeUps.find((each) => each.missed === missed && each.client === client);
  }

  private give(missed: ModelSession, client: string, reason: ModelMakeUp['reason']): ModelMakeUp {
    const fresh = { client, missed, reason, spent: false, exchanged: false };
    const makeUp = this.makeUpFor(missed, client) ?? fresh;
    if (makeUp === fresh) this.makeUps.push(fresh);
    return makeUp;
  }

  private withdraw(missed: ModelSession, client: string): void {
    const makeUp = this.makeUpFor(missed, client);
    this.makeUps = this.makeUps.filter((each) => each !== makeUp || each.spent);
  }

  enrol(classId: string, client: string, from: string, override: boolean): Verdict {
    const covered = this.sessions.filter((each) => each.class === classId && each.date >= from);
    if (!override && covered.some((each) => !each.off && this.isFull(each))) return 'class_full';
    for (const { seats } of covered) seats.set(client, 'booked');
    return undefined;
  }

  leave(classId: string, client: string): void {
    for (const session of this.sessions.filter((each) => each.class === classId)) {
      if (session.seats.delete(client)) this.withdraw(session, client);
    }
  }

  private obstacle(session: ModelSession, client: string, override: boolean): Verdict {
    if (session.off) return 'session_cancelled';
    if (this.isIn(session, client)) return 'already_booked';
    return this.isFull(session) && !override ? 'class_full' : undefined;
  }

  book(session: ModelSession, single: Single, override: boolean): Verdict {
    const verdict = this.obstacle(session, single.client, override);
    if (verdict) return verdict;
    if (single.makeUp) single.makeUp.spent = true;
    session.singles.push(single);
    return undefined;
  }

  unbook(session: ModelSession, single: Single): void {
    session.singles = session.singles.filter((each) => each !== single);
    if (single.makeUp) single.makeUp.spent = false;
  }

  away(session: ModelSession, client: string): Verdict {
    if (session.off) return 'session_cancelled';
    if (!session.seats.has(client)) return 'not_booked';
    if (session.seats.get(client) === 'away') return undefined;
    session.seats.set(client, 'away');
    const notice = Date.parse(`${session.date}T${session.time}Z`) - Date.parse(this.now);
    const earned = this.makeUps.filter(
      (each) => each.client === client && each.reason === 'away' && !each.exchanged,
    );
    if (notice >= DAY_MS && earned.length < MAKE_UPS_A_TERM) this.give(session, client, 'away');
    return undefined;
  }

  swap(from: ModelSession, to: ModelSession, { id, client }: Single): Verdict {
    if (from.off) return 'session_cancelled';
    if (!from.seats.has(client)) return 'not_booked';
    const earlier = this.makeUpFor(from, client);
    const isRepeat = earlier !== undefined && to.singles.some(({ makeUp }) => makeUp === earlier);
    if (!isRepeat) {
      const verdict = earlier?.spent ? 'make_up_used' : this.obstacle(to, client, false);
      if (verdict) return verdict;
      this.book(to, { id, client, makeUp: this.give(from, client, 'away') }, false);
    }
    from.seats.set(client, 'away');
    return undefined;
  }

  back(session: ModelSession, client: string, override: boolean): Verdict {
    if (session.off) return 'session_cancelled';
    if (!session.seats.has(client)) return 'not_booked';
    if (session.seats.get(client) === 'booked') return undefined;
    if (this.makeUpFor(session, client)?.spent) return 'make_up_used';
    if (this.isFull(session) && !override) return 'class_full';
    session.seats.set(client, 'booked');
    this.withdraw(session, client);
    return undefined;
  }

  cancel(session: ModelSession, off: ModelSession['off'], compensation = 'none'): void {
    session.off = off;
    session.lost = session.singles;
    for (const single of session.lost) this.unbook(session, single);
    for (const client of session.seats.keys()) {
      if (compensation === 'make_up') this.give(session, client, 'cancelled');
      const makeUp = this.makeUpFor(session, client);
      if (compensation === 'money' && makeUp && !makeUp.spent) makeUp.exchanged = true;
    }
  }

  restore(session: ModelSession, override: boolean): void {
    if (session.off === 'by hand') {
      for (const makeUp of this.makeUps.filter(({ missed }) => missed === session)) {
        makeUp.exchanged = false;
        if (makeUp.reason !== 'cancelled') continue;
        this.withdraw(session, makeUp.client);
        makeUp.reason = 'kept';
      }
    }
    session.off = null;
    for (const single of session.lost) {
      const { makeUp, client } = single;
      if (!makeUp || this.usable(client).includes(makeUp)) this.book(session, single, override);
    }
    session.lost = [];
  }

  toggleDayOff(day: string): void {
    const wasOff = this.daysOff.includes(day);
    this.daysOff = wasOff ? this.daysOff.filter((each) => each !== day) : [...this.daysOff, day];
    for (const session of this.sessions.filter(({ date }) => date === day)) {
      if (wasOff && session.off === 'day off') this.restore(session, false);
      if (!wasOff && session.off === null) this.cancel(session, 'day off');
    }
  }
}
