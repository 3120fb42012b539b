import type { Locator, Page } from '@playwright/test';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name });
}

export function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  return within.getByRole('button', { name, exact: true }).click();
}

export function textbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

/** Presses the buttons in turn. Where several match, it is the last: the one on top. */
export async function pressEach(
  within: Page | Locator,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await within.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
