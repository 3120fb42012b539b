import { type Currency, fullName } from '@studio/core';
import i18next from 'i18next';

import { ask, toast } from '../../components/common';
import { haptic } from '../../services/haptics';
import { newId } from '../../services/ids';
import { currentQueue } from '../queue/account-queue';
import { askToDiscard, moneyLostWith } from '../queue/discard';
import { isRefused, type Mark } from '../queue/items';
import { isOwnMark } from '../queue/order';
import type { RegisterLine } from '../queue/overlay';
import {
  type RegisterContext,
  type Payment,
  planMark,
  planPayingInstead,
  planPayment,
  planRemoval,
  planWalkIn,
  type WalkIn,
} from '../queue/plans';
import { askForSeat, enqueue } from './enqueue';
import { balancesNow, packsNow, type RegisterStore } from './view';

/** What can be done at one register. Each reads the register as it stands at that moment. */
export class RegisterActions {
  constructor(
    private readonly store: RegisterStore,
    private readonly currency: Currency,
    private readonly money: (decimal: string) => string,
  ) {}

  /** Marks, or clears the mark if it is already that. */
  async toggle(clientId: string, present: boolean): Promise<void> {
    const line = this.line(clientId);
    if (line === undefined) return;
    const mark = planMark(this.context(), line, line.present === present ? null : present);
    if (mark === 'pack_unavailable') await this.offerDropIn(line);
    else enqueue([mark], line.marked_at);
  }

  /** Marks everyone who has no mark yet, and offers to undo that. */
  markRest(present: boolean): void {
    const unmarked = this.lines().filter((line) => line.present === null && !line.away);
    const marked = this.markEach(unmarked, present);
    if (marked === undefined) return;
    const count = marked.length;
    const names = unmarked
      .filter((line) => !marked.includes(line))
      .map(({ client }) => fullName(client));
    const made = new Map(marked.map(({ client }) => [client.id, this.line(client.id)]));
    const undo = (): void => {
      const unchanged = this.lines().filter((line) => {
        const own = made.get(line.client.id);
        return own !== undefined && isOwnMark(line, own);
      });
      this.markEach(unchanged, null);
    };
    toast({
      message:
        names.length > 0
          ? i18next.t('register.markedAllBut', { count, names: names.join(', ') })
          : i18next.t(present ? 'register.markedAll' : 'register.markedAbsent', { count }),
      action: count > 0 ? { label: i18next.t('common.undo'), onPress: undo } : undefined,
    });
  }

  pay(clientId: string, payment: Payment): void {
    const { client, debt } = this.line(clientId) ?? {};
    if (!client || !debt || !enqueue([planPayment(this.context(), client, debt, payment)])) return;
    const amount = this.money(payment.amount);
    toast({ message: i18next.t('register.paymentTaken', { amount, name: fullName(client) }) });
  }

  /** Resolves to whether they were added. */
  async addWalkIn(walkIn: WalkIn): Promise<boolean> {
    if (this.line(walkIn.client.id)) return true;
    const seat = await askForSeat(this.context().session);
    if (!seat) return false;
    const changes = planWalkIn(this.context(), { ...walkIn, ...seat });
    const name = fullName(walkIn.client);
    if (changes === 'pack_unavailable') {
      toast({ message: i18next.t('register.noPack.title', { name }) });
      return false;
    }
    // It filled while she was being asked.
    if (changes === 'class_full') return this.addWalkIn(walkIn);
    const added = enqueue(changes);
    if (added) toast({ message: i18next.t('register.walkIn.added', { name }) });
    return added;
  }

  remove(clientId: string): void {
    const line = this.line(clientId);
    if (line === undefined) return;
    const queue = currentQueue();
    const neverBooked = queue.items.find(
      (item) =>
        isRefused(item) &&
        item.kind === 'mark' &&
        item.walk_in &&
        item.booking_id === line.booking.id,
    );
    if (!neverBooked) enqueue(planRemoval(this.context(), line), line.marked_at);
    else if (moneyLostWith(neverBooked).length > 0) void askToDiscard(neverBooked, this.money);
    else queue.discard(neverBooked.id);
  }

  /** Gives the lines that took the mark, which leaves out those with an empty pack. */
  private markEach(lines: RegisterLine[], present: boolean | null): RegisterLine[] | undefined {
    const context = this.context();
    const planned = lines.flatMap((line) => {
      const mark = planMark(context, line, present);
      return mark === 'pack_unavailable' ? [] : [{ line, mark }];
    });
    const latestSeen = lines
      .flatMap(({ marked_at }) => marked_at ?? [])
      .sort()
      .pop();
    const bulk = present === null ? 'undo' : 'fill';
    const marks = planned.map(({ mark }): Mark => ({ ...mark, bulk }));
    return enqueue(marks, latestSeen) ? planned.map(({ line }) => line) : undefined;
  }

  private async offerDropIn(line: RegisterLine): Promise<void> {
    haptic('warning');
    const amount = this.money(this.context().session.drop_in_price);
    const agreed = await ask({
      title: i18next.t('register.noPack.title', { name: fullName(line.client) }),
      message: i18next.t('register.noPack.message'),
      confirmLabel: i18next.t('register.noPack.confirm', { amount }),
    });
    if (agreed) enqueue([planPayingInstead(this.context(), line)], line.marked_at);
  }

  context(): RegisterContext {
    const { session } = this.store.getState();
    if (session === undefined) throw new Error('The register has not been read yet.');
    return { session, packs: packsNow(), balances: balancesNow(), currency: this.currency, newId };
  }

  line(clientId: string): RegisterLine | undefined {
    return this.store.getState().lines?.[clientId];
  }

  private lines(): RegisterLine[] {
    return Object.values(this.store.getState().lines ?? {});
  }
}
