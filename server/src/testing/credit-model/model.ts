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
  /** The day on which a late joiner's term place starts. */
  from?: string | null;
  marked?: boolean;
}

interface StoreWord {
  transaction_id: string;
  share: number;
  signed_at: string;
}

export class CreditModel {
  balance = 20;
  terms: ModelTerm[] = [];
  /** Live bookings only. */
  bookings: ModelBooking[] = [];
  cancelledSessions: string[] = [];
  /** Bookings that went with a cancelled session. */
  lost: ModelBooking[] = [];
  /** When each `term client` pair was charged, unless that was refunded. */
  chargedAt = new Map<string, number>();
  mergedInto = new Map<string, string>();
  credited = new Set<string>();
  heard: StoreWord[] = [];
  /** Refunded by a store, and not yet taken from the balance. */
  owed = 0;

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

  reopen(termId: string, lastDay: string): void {
    for (const term of this.terms) {
      if (term.id === termId) Object.assign(term, { status: 'active', lastDay });
    }
  }

  counts(termId: string, clientId: string): boolean {
    return this.bookings.some(({ term, client }) => term === termId && client === clientId);
  }

  currentId(client: string): string {
    const into = this.mergedInto.get(client);
    return into === undefined ? client : this.currentId(into);
  }

  /** The older charge stays with the client. The newer is left on a record that never counts. */
  merge(kept: string, other: string): void {
    this.mergedInto.set(other, kept);
    this.remove(({ client }) => client === other);
    for (const each of this.lost) if (each.client === other) each.client = kept;
    for (const { id } of this.terms) {
      const pairs = [`${id} ${kept}`, `${id} ${other}`];
      const times = pairs.flatMap((pair) => this.chargedAt.get(pair) ?? []).sort((a, b) => a - b);
      pairs.forEach((pair, index) => {
        const time = times[index];
        if (time === undefined) this.chargedAt.delete(pair);
        else this.chargedAt.set(pair, time);
      });
    }
  }

  /** Of a pack of 50. The latest word stands, and the smaller of two at the same moment. */
  private refundedOf(id: string): number {
    const [latest] = this.heard
      .filter(({ transaction_id }) => transaction_id === id)
      .sort((a, b) => b.signed_at.localeCompare(a.signed_at) || a.share - b.share);
    return this.credited.has(id) ? Math.floor((latest?.share ?? 0) / 2000) : 0;
  }

  /** Credits from a store pay what is owed first. */
  private receive(credits: number): void {
    const repaid = Math.min(credits, this.owed);
    this.owed -= repaid;
    this.balance += credits - repaid;
  }

  credit(id: string): void {
    if (this.credited.has(id)) return;
    this.credited.add(id);
    this.receive(50 - this.refundedOf(id));
  }

  hear(word: StoreWord): void {
    const before = this.refundedOf(word.transaction_id);
    this.heard.push(word);
    const rise = this.refundedOf(word.transaction_id) - before;
    const taken = Math.min(Math.max(0, rise), this.balance);
    this.balance -= taken;
    if (rise > 0) this.owed += rise - taken;
    else this.receive(-rise);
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
