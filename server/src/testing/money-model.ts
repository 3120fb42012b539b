import { remove, sumBy } from 'lodash-es';

/** One client's money as pennies moved between piles. It shares no code with the account. */

interface Penny {
  payment: string;
  lastFor?: string;
}

export interface Bought {
  id: string;
  /** The class or session, or the pack itself. */
  place: string;
  term?: string;
  price: number;
  waiver: number;
  due: boolean;
  /** Set once it is cancelled. */
  hadPrice?: number;
  pennies: Penny[];
}

interface Dated {
  id: string;
  month: string;
  amount: number;
}

export class MoneyModel {
  readonly bought: Bought[] = [];
  readonly payments: Dated[] = [];
  readonly refunds: (Dated & { pennies: Penny[] })[] = [];
  readonly spare: Penny[] = [];

  owedOn({ price, waiver, pennies }: Bought): number {
    return Math.max(0, price - pennies.length - waiver);
  }

  get due(): number {
    return sumBy(this.bought, (item) => (item.due ? this.owedOn(item) : 0));
  }

  /** What booking a place costs, given what stands of earlier bookings of it. */
  priceOf(place: string, usual: number): number {
    const rests = this.bought.flatMap(({ hadPrice, price, place: earlier }) =>
      earlier === place && hadPrice !== undefined && price > 0 ? Math.max(0, hadPrice - price) : [],
    );
    return Math.min(usual, ...rests);
  }

  buy(details: Omit<Bought, 'waiver' | 'pennies'>, movedFrom?: Bought): void {
    const item = { ...details, waiver: 0, pennies: [] };
    this.bought.push(item);
    if (!movedFrom) return;
    this.spend(item, ({ lastFor }) => lastFor === movedFrom.id);
    item.waiver = Math.max(0, movedFrom.waiver - (movedFrom.price - movedFrom.pennies.length));
    movedFrom.waiver -= item.waiver;
  }

  reprice(item: Bought, price: number): void {
    item.price = price;
    this.spare.push(...item.pennies.splice(price));
  }

  cancel(item: Bought, keep: number): void {
    item.hadPrice ??= item.price;
    this.reprice(item, keep);
  }

  pay(payment: Dated, item?: Bought): void {
    this.payments.push(payment);
    for (let n = 0; n < payment.amount; n++)
      this.spare.push({ payment: payment.id, lastFor: item?.id });
    if (item) this.spend(item, (penny) => penny.payment === payment.id);
  }

  refund(refund: Dated): void {
    this.refunds.push({ ...refund, pennies: this.spare.splice(0, refund.amount) });
  }

  canUndo(id: string): boolean {
    const others = this.payments.filter((payment) => payment.id !== id);
    return sumBy(others, 'amount') >= sumBy(this.refunds, 'amount');
  }

  undo(id: string): void {
    this.spare.push(...remove(this.refunds, { id }).flatMap(({ pennies }) => pennies));
    remove(this.payments, { id });
    const piles = [this.spare, ...[...this.bought, ...this.refunds].map(({ pennies }) => pennies)];
    for (const pile of piles) remove(pile, { payment: id });
    for (const { amount, pennies } of this.refunds) {
      for (const item of [...this.bought].reverse()) {
        const short = amount - pennies.length - this.spare.length;
        if (short > 0) this.spare.push(...item.pennies.splice(-short));
      }
      pennies.push(...this.spare.splice(0, amount - pennies.length));
    }
  }

  /** Ends every step. */
  settle(): void {
    for (const item of this.bought) if (item.due) this.spend(item, () => true);
  }

  private spend(item: Bought, fits: (penny: Penny) => boolean): void {
    for (const penny of this.spare.filter(fits).slice(0, this.owedOn(item))) {
      this.spare.splice(this.spare.indexOf(penny), 1);
      item.pennies.push({ ...penny, lastFor: item.id });
    }
  }
}
