/** The charging rules written a second time, naively, sharing no code with the server or core. */

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

interface ModelTerm {
  id: string;
  status: 'draft' | 'active' | 'closed';
  lastDay: string;
}

export interface ModelBooking {
  id: string;
  term: string;
  client: string;
  class: string;
  /** Null for a term place. */
  session: string | null;
  marked?: boolean;
}

export class CreditModel {
  balance = 20;
  terms: ModelTerm[] = [];
  /** Live bookings only. */
  bookings: ModelBooking[] = [];
  cancelledSessions: string[] = [];
  /** When each `term client` pair was charged, unless that was refunded. */
  chargedAt = new Map<string, number>();

  copy(): CreditModel {
    return Object.assign(new CreditModel(), structuredClone(this));
  }

  remove(gone: (booking: ModelBooking) => boolean): void {
    this.bookings = this.bookings.filter((booking) => !gone(booking));
  }

  statusOf(termId: string): ModelTerm['status'] | undefined {
    return this.terms.find(({ id }) => id === termId)?.status;
  }

  setStatus(termId: string, status: ModelTerm['status']): void {
    for (const term of this.terms) if (term.id === termId) term.status = status;
  }

  /** The term stays active until the next `closeTermsBefore`, so what closing cancels is refunded. */
  closeEarly(termId: string): void {
    for (const term of this.terms) if (term.id === termId) term.lastDay = '';
  }

  closeTermsBefore(today: string): void {
    for (const term of this.terms) {
      if (term.status === 'active' && term.lastDay < today) term.status = 'closed';
    }
  }

  /** Recounts everything from scratch. The balance may go negative: that is a 402. */
  settle(now: number): { charged: number; refunded: number } {
    const counting = new Set(this.bookings.map(({ term, client }) => `${term} ${client}`));
    const outcome = { charged: 0, refunded: 0 };
    for (const pair of new Set([...counting, ...this.chargedAt.keys()])) {
      if (this.statusOf(String(pair.split(' ')[0])) !== 'active') continue;
      const chargedAt = this.chargedAt.get(pair);
      if (chargedAt === undefined) {
        this.chargedAt.set(pair, now);
        outcome.charged += 1;
      } else if (!counting.has(pair) && now - chargedAt <= WEEK_MS) {
        this.chargedAt.delete(pair);
        outcome.refunded += 1;
      }
    }
    this.balance += outcome.refunded - outcome.charged;
    return outcome;
  }
}
