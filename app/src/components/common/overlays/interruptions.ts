import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

import type { Action } from '../buttons/action';
import type { Question } from './Prompt';

export interface ToastContent {
  message: string;
  action?: Action;
}

interface Interruptions {
  questions: { id: string; question: Question; answer: (confirmed: boolean) => void }[];
  toast: (ToastContent & { id: string }) | null;
}

export const useInterruptions = create<Interruptions>(() => ({ questions: [], toast: null }));

/**
 * Resolves to whether the user confirmed. Questions asked together are shown in turn.
 * One that is still unanswered when `withdrawal` settles is taken away, as a no.
 */
export function ask(question: Question, withdrawal?: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve) => {
    const id = uniqueId();
    const answer = (confirmed: boolean): void => {
      useInterruptions.setState(({ questions }) => ({
        questions: questions.filter((asked) => asked.id !== id),
      }));
      resolve(confirmed);
    };
    const withdraw = (): void => answer(false);
    withdrawal?.then(withdraw, withdraw);
    useInterruptions.setState(({ questions }) => ({
      questions: [...questions, { id, question, answer }],
    }));
  });
}

/** Shows a passing message, in place of any that is showing. */
export function toast(content: ToastContent): void {
  useInterruptions.setState({ toast: { ...content, id: uniqueId() } });
}

export function dismissToast(): void {
  useInterruptions.setState({ toast: null });
}
