import type { Page } from '@playwright/test';
import { accountApi, type StudioChanges } from '@studio/core';

import type { Api } from '../../testing/api-caller';

/** Switches the studio's schedule on, and gives its address. */
export async function publish(api: Api, changes: StudioChanges = {}): Promise<string> {
  const studio = await api(accountApi.updateStudio, { body: { public_enabled: true, ...changes } });
  return studio.public_url;
}

/** Opens a public page and waits until it is following changes. */
export async function openLive(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.locator('html[data-live]').waitFor();
}
