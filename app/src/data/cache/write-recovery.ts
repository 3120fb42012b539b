import { accountApi, type Endpoint } from '@studio/core';
import i18next from 'i18next';
import { z } from 'zod';

import { ask } from '../../components/common';
import type { ApiError } from '../api';
import { askToBuyCredits } from '../credit-shortfall';
import { useSignInStore } from '../sign-in/store';

export interface FormTarget {
  /** Puts messages beside their fields, and returns those that have no field on screen. */
  showProblems: (problems: Record<string, string>) => string[];
  /** The fields that hold what they did when the form was opened, or last saved. */
  unchangedFields: () => string[];
  markSaved: () => void;
}

type NextStep = 'again' | 'override' | 'stop';

function takesOverride({ body }: Endpoint): boolean {
  return body instanceof z.ZodObject && 'override_capacity' in body.shape;
}

async function explain(error: ApiError, form: FormTarget | undefined): Promise<void> {
  const problems = Object.values(error.fields);
  const unplaced = form?.showProblems(error.fields) ?? problems;
  if (problems.length > 0 && unplaced.length === 0) return;
  await ask({
    title: i18next.t('shell.write.refusedTitle'),
    message: unplaced.length > 0 ? unplaced.join('\n') : error.message,
    confirmLabel: i18next.t('common.ok'),
    cancelLabel: null,
  });
}

/** The one place that decides what a failed write means for the instructor. */
export async function recover(
  error: ApiError,
  endpoint: Endpoint,
  form: FormTarget | undefined,
): Promise<NextStep> {
  const { kind, status, code, message } = error;
  if (kind !== 'refused') {
    const retry = await ask({
      title: i18next.t('shell.write.retryTitle'),
      message,
      confirmLabel: i18next.t('shell.write.retry'),
    });
    return retry ? 'again' : 'stop';
  }
  if (status === 401) {
    // With a session, the app is already on its way to Sign-in, which says why.
    if (endpoint === accountApi.verify) form?.showProblems({ code: message, password: message });
    return 'stop';
  }
  if (status === 402) {
    // A refusal without its figures still means that at least one more credit is needed.
    const { balance = useSignInStore.getState().studio?.credit_balance ?? 0 } = error;
    const { needed = balance + 1 } = error;
    return (await askToBuyCredits({ needed, balance })) ? 'again' : 'stop';
  }
  if (code === 'class_full' && takesOverride(endpoint)) {
    const override = await ask({
      title: i18next.t('shell.write.fullTitle'),
      message,
      confirmLabel: i18next.t('shell.write.override'),
    });
    return override ? 'override' : 'stop';
  }
  await explain(error, form);
  return 'stop';
}
