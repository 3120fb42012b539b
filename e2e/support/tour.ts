import { chromium, type Page } from '@playwright/test';

import { startStandIn } from '../../testing/server-process';
import { launchOptions, phoneOptions } from './phone';
import { signInAs } from './sign-in';
import { type Account, StandIn } from './stand-in';

export interface Tour extends Account {
  page: Page;
  standIn: StandIn;
  /** Saves the screen as `NAME-light.png` or `NAME-dark.png`. */
  shoot: (name: string) => Promise<void>;
}

const ANIMATIONS_MS = 700;

/** Walks the built app, signed in to a new sample studio, once in light and once in dark. */
export async function tourDemo(folder: string, walk: (tour: Tour) => Promise<void>): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      const server = await startStandIn('--demo');
      try {
        const [email] = await server.printed(/[\w.+-]+@[\w-]+(\.[\w-]+)+/);
        const standIn = new StandIn(server.url);
        const page = await browser.newPage({ ...phoneOptions, colorScheme, baseURL: server.url });
        page.on('pageerror', (error) => console.error(error));
        await signInAs(page, standIn, email);
        const shoot = async (name: string): Promise<void> => {
          await page.waitForTimeout(ANIMATIONS_MS);
          await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
        };
        await walk({ ...(await standIn.account(email)), page, standIn, shoot });
        await page.close();
      } finally {
        await server.stop();
      }
    }
  } finally {
    await browser.close();
  }
}
