import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../scripts/setup/chromium.mjs';

export const ZONE = 'Europe/London';

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
  ],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: ZONE,
  hasTouch: true,
  isMobile: true,
  // Each new phone would download the whole app again. `installed-app.spec.ts` lets it.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
