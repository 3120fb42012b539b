import type { Instant } from '@studio/core';

import type { LocalNotice } from './notices.types';

/** The web build asks for no notification permission; the caller says it on the page instead. */
export function showNotice(_notice: LocalNotice): Promise<boolean> {
  return Promise.resolve(false);
}

export function scheduleCreditNotice(_notice: LocalNotice, _at: Instant): Promise<boolean> {
  return Promise.resolve(false);
}

export function cancelCreditNotice(): Promise<void> {
  return Promise.resolve();
}
