import type { TimetableEffects } from '@studio/core';
import { t } from 'i18next';

import { ApiError } from '../../data/api';
import type { FormTarget } from '../../data/cache/write-recovery';
import { formatDay } from '../../utils/format';
import { ask } from '../common';
import { listDays } from './tellBooked';

/** Waits for the server to say what a change would do. If it cannot, or refuses, says why. */
export async function foresee<Answer>(
  asking: Promise<Answer>,
  form?: FormTarget,
): Promise<Answer | undefined> {
  try {
    return await asking;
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
