import type { TimetableEffects } from '@studio/core';
import { t } from 'i18next';

import { ApiError } from '../../data/api';
import type { FormTarget } from '../../data/cache/write-recovery';
import { formatDay } from '../../utils/format';
import { ask } from '../common';
import { listDays } from './tellBooked';

/** An answer this quick needs no sign that it is on its way. */
const UNNOTICED_MS = 200;

/** Shows that a slow answer is awaited. Undefined if she stops waiting for it. */
function unlessStopped<Answer>(asking: Promise<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const words = { title: t('common.checking'), message: t('common.checkingEffects') };
      const stop = { confirmLabel: t('common.stopChecking'), cancelLabel: null };
      void ask({ ...words, ...stop }, asking).then(() => resolve(undefined));
    }, UNNOTICED_MS);
    void asking.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Waits for the server to say what a change would do. If it cannot, or refuses, says why. */
export async function foresee<Answer>(
  asking: Promise<Answer>,
  form?: FormTarget,
): Promise<Answer | undefined> {
  try {
    return await unlessStopped(asking);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const problems = Object.values(error.fields);
    const unplaced = form?.showProblems(error.fields) ?? problems;
    if (problems.length > 0 && unplaced.length === 0) return undefined;
    await ask({
      title: t('schedule.effects.unchanged'),
      message: unplaced.join('\n') || error.message,
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
    return undefined;
  }
}

/** A sentence for each effect of a change that she may not have meant. */
export function warningsOf(effects: TimetableEffects): string[] {
  const { first_moved, unmoved, clashes, over_capacity } = effects;
  return [
    first_moved !== null &&
      unmoved.length > 0 &&
      t('schedule.effects.unmoved', {
        day: formatDay(first_moved),
        days: listDays(unmoved),
        count: unmoved.length,
      }),
    effects.into_past && t('schedule.effects.intoPast'),
    effects.marks_move && t('schedule.effects.marksMove'),
    clashes.length > 0 && t('schedule.effects.clashes', { names: clashes.join(', ') }),
    ...effects.lapsing.map(({ name, kind }) => t(`schedule.effects.lapsing.${kind}`, { name })),
    over_capacity !== null && t('schedule.effects.overCapacity', { count: over_capacity }),
    ...effects.left_out.map(({ name, reason }) =>
      t(`schedule.effects.leftOut.${reason}`, { name }),
    ),
  ].filter((sentence) => sentence !== false);
}

/** Resolves to true at once when there is nothing to warn of. */
export function confirmWarnings(title: string, warnings: string[]): Promise<boolean> {
  if (warnings.length === 0) return Promise.resolve(true);
  return ask({
    title,
    message: warnings.join('\n\n'),
    confirmLabel: t('schedule.effects.saveAnyway'),
    cancelLabel: t('schedule.effects.goBack'),
  });
}
