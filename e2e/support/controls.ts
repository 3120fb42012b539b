import type { Locator, Page } from '@playwright/test';

export function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  return within.getByRole('button', { name, exact: true }).click();
}

export function textbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}
