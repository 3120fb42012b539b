import type { Alert } from '../contracts/alerts';
import type { Answers } from '../contracts/forms';

const NOTHING_TO_REPORT = /^(no|none|n ?\/? ?a) ?[.!]*$/i;

export function canBeFlagged(type: string): type is 'yes_no' | 'text' {
  return type === 'yes_no' || type === 'text';
}

/** Whether an answer to a flagged question is one that the instructor should know about. */
export function raisesAlert(answer: Answers[string] | undefined): answer is string | true {
  if (typeof answer !== 'string') return answer === true;
  return !NOTHING_TO_REPORT.test(answer.normalize('NFKC').trim());
}

/** An answer given twice is one alert. */
export function distinctAlerts(alerts: readonly Alert[]): Alert[] {
  const distinct = new Map<string, Alert>();
  for (const { label, answer } of alerts) {
    distinct.set(JSON.stringify([label, answer]), { label, answer });
  }
  return [...distinct.values()];
}
