import { expect, type Page } from '@playwright/test';

import { openTab, press } from './controls';

export async function openTerm(page: Page, name = 'Spring'): Promise<void> {
  await openTab(page, 'Schedule');
  await press(page, new RegExp(String.raw`^${name}, \d+ \w+`));
}

/** From the weekly timetable, which is below the day's sessions. */
export async function openClass(page: Page, name = 'Pilates'): Promise<void> {
  await openTab(page, 'Schedule');
  await expect(page.getByText('Weekly timetable')).toBeVisible();
  await page
    .getByRole('button', { name: new RegExp(String.raw`^${name}, \d\d:`) })
    .last()
    .click();
}

/** Takes up the offer to message everyone booked, as far as the server's preview. */
export async function previewOfferedMessage(page: Page, recipients: number): Promise<void> {
  await press(page, 'Write message');
  await press(page, 'Preview');
  await expect(page.getByText(`${recipients} recipients`)).toBeVisible();
}
