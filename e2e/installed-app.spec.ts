import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type BrowserContext, chromium, type Page } from '@playwright/test';

import { addClassToday, START } from '../testing/arrange';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { launchOptions, phoneOptions } from './support/phone';
import { keptOnPhone, marksOn, openRegister, row } from './support/register';
import { signInAs } from './support/sign-in';
import { StandIn } from './support/stand-in';

interface Mast {
  url: string;
  up: boolean;
  /** Added to the service worker, which makes it another version. */
  release: string;
  close: () => void;
}

/** Stands between phone and server, so that the worker's own requests can be cut off too. */
async function raiseMast(serverUrl: string): Promise<Mast> {
  const server = createServer((asked, reply) => {
    if (!mast.up) return asked.destroy();
    const url = serverUrl + String(asked.url);
    if (url.endsWith('/service-worker.js')) {
      reply.setHeader('content-type', 'text/javascript');
      return void fetch(url).then(async (script) =>
        reply.end((await script.text()) + mast.release),
      );
    }
    const onward = request(url, { method: asked.method, headers: asked.headers }, (answer) =>
      answer.pipe(reply.writeHead(Number(answer.statusCode), answer.headers)),
    );
    return asked.pipe(onward.on('error', () => reply.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mast: Mast = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    up: true,
    release: '',
    close: () => server.close().closeAllConnections(),
  };
  return mast;
}

test('the installed app starts from cold with no signal, and updates without losing a mark', async ({
  api,
  email,
  standIn,
}, testInfo) => {
  const { session } = await addClassToday(api);
  const mast = await raiseMast(standIn.url);
  let phone: BrowserContext | undefined;
  async function switchOn(): Promise<Page> {
    await phone?.close();
    phone = await chromium.launchPersistentContext(testInfo.outputPath('phone'), {
      ...launchOptions,
      ...phoneOptions,
      serviceWorkers: 'allow',
      offline: !mast.up,
    });
    await phone.clock.setSystemTime(START);
    return phone.newPage();
  }

  try {
    let page = await switchOn();
    await signInAs(page, new StandIn(mast.url), email);
    await keptOnPhone(page, session);
    await page.evaluate(() => navigator.serviceWorker.ready);
    const devTools = await page.context().newCDPSession(page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await devTools.send('Network.clearBrowserCache');
    await expect(button(page, 'Update the app')).toBeHidden();

    mast.up = false;
    page = await switchOn();
    await page.goto(`${mast.url}/app/`);
    await openRegister(page);
    expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(
      Array(3).fill('loaded'),
    );
    await row(page, 'Amy Adams').click();
    await button(page, 'Back').click();

    await standIn.setFault({ mode: 'fail', path: '/attendance', status: 503, count: 1000 });
    Object.assign(mast, { up: true, release: '// The next release.' });
    await page.context().setOffline(false);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await Promise.all([page.waitForEvent('load'), button(page, 'Update the app').click()]);
    await standIn.setFault({ mode: 'none' });
    await expect.poll(() => marksOn(api, session)).toMatchObject({ 'Amy Adams': true });
    await expect(button(page, 'Update the app')).toBeHidden();
  } finally {
    await phone?.close();
    mast.close();
  }
});
