import { expect, type Locator, type Page } from '@playwright/test';
import { attendanceApi, fullName, type Session } from '@studio/core';

import type { Api } from '../../testing/api-caller';

export function row(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

/** From Today. */
export async function openRegister(
  page: Page,
  className = 'Pilates',
  day = 'Today',
): Promise<void> {
  await page.getByRole('group', { name: day }).getByRole('button', { name: className }).click();
  await expect(page.getByText(/^\d+ of \d+ present$/)).toBeVisible();
}

/** Each listed client's mark on the server, by name. */
export async function marksOn(api: Api, { id }: Session): Promise<Record<string, boolean | null>> {
  const { entries } = await api(attendanceApi.register, { id });
  return Object.fromEntries(entries.map(({ client, present }) => [fullName(client), present]));
}

/** Resolves once the phone's storage holds this session's register, and the lists that go with it. */
export async function keptOnPhone(page: Page, session: Session): Promise<void> {
  await page.waitForFunction(
    (parts) => parts.every((part) => Object.keys(localStorage).some((key) => key.includes(part))),
    [
      session.id,
      '"/clients"',
      '"/packs"',
      '"/sessions"',
      '"/terms"',
      '"/classes"',
      '"/alerts"',
      '/balances"',
    ],
  );
}

/** The app's own files still load, as they do on a phone. Returns how to reconnect. */
export async function loseSignal(page: Page): Promise<() => Promise<void>> {
  const isApi = (url: URL): boolean => !url.pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isApi);
}
