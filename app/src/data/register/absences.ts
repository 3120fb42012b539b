import { fullName, type Session } from '@studio/core';
import i18next from 'i18next';

import { toast } from '../../components/common';
import { formatDay, formatWallTime } from '../../utils/format';
import type { Away } from '../queue/items';
import type { RegisterLine } from '../queue/overlay';
import type { RegisterContext } from '../queue/plans';
import { planAway, planBack, planSwap, planUnspend, planUnswap } from '../queue/plans-seats';
import { askForSeat, enqueue } from './enqueue';

interface OpenRegister {
  context: () => RegisterContext;
  line: (clientId: string) => RegisterLine | undefined;
}

/** Can't come, coming back and swaps at one register. All go by the queue, so need no signal. */
export class Absences {
  constructor(private readonly register: OpenRegister) {}

  /** `makeUp` gives or withholds one. Left out, the client keeps any that they had earned. */
  goAway(clientId: string, makeUp: boolean | undefined): void {
    const line = this.register.line(clientId);
    if (line === undefined) return;
    const words = makeUp ? 'register.away.withMakeUp' : 'register.away.withoutMakeUp';
    const message = i18next.t(words, { name: fullName(line.client) });
    this.leave(line, planAway(this.register.context(), line, makeUp), message);
  }

  swap(clientId: string, target: Session): void {
    const line = this.register.line(clientId);
    if (line === undefined) return;
    const message = i18next.t('register.swap.done', {
      name: fullName(line.client),
      day: formatDay(target.date),
      time: formatWallTime(target.start_time),
    });
    this.leave(line, planSwap(this.register.context(), line, target), message);
  }

  /** `swappedTo` is the session booked with their make-up, which they give up. */
  async comeBack(clientId: string, swappedTo?: Session): Promise<void> {
    const seat = await askForSeat(this.register.context().session);
    const line = this.register.line(clientId);
    if (!seat || !line?.away) return;
    const context = this.register.context();
    const givenUp = swappedTo ? planUnspend(context, line, swappedTo) : [];
    if (!enqueue([...givenUp, planBack(context, line, seat.overrideCapacity)])) return;
    toast({ message: i18next.t('register.away.isBack', { name: fullName(line.client) }) });
  }

  private leave(before: RegisterLine, change: Away, message: string): void {
    if (!enqueue([change], before.marked_at)) return;
    const action = { label: i18next.t('common.undo'), onPress: () => this.undo(before, change) };
    toast({ message, action });
  }

  /** The seat was theirs a moment ago, so it is theirs again even in a class that was over full. */
  private undo(before: RegisterLine, change: Away): void {
    const context = this.register.context();
    const line = this.register.line(before.client.id);
    if (!line?.away) return;
    const back = before.away
      ? planAway(context, line, before.make_up === 'unspent')
      : planBack(context, line, true);
    enqueue([...planUnswap(change), back]);
  }
}
