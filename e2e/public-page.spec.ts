import { AxeBuilder } from '@axe-core/playwright';
import { accentNames, embedSnippet, formApi, sessionApi } from '@studio/core';

import { addActiveTerm, addClass, addClassToday } from '../testing/arrange';
import { grainyPicture, putPhoto } from '../testing/photos';
import { publish, publishForm } from '../testing/signups';
import { hostSite } from './support/other-site';
import { measureFirstLoad } from './support/first-load';
import { expect, test } from './support/fixtures';
import { setTextScale, textFaults } from './support/text-faults';

const FACTS = { description: 'Gentle, and good for beginners.', address: '1 High Street, Leeds' };
const ADVICE = { good_to_know: 'Bring a mat.\nCome early.', contact: 'Text Jo on 07700 900123' };

test.describe('from Brazil', () => {
  test.use({ timezoneId: 'America/Sao_Paulo', locale: 'pt-BR' });

  test('a Sydney class on Monday at 09:00 reads Monday 09:00', async ({ page, api }) => {
    const url = await publish(api, {
      timezone: 'Australia/Sydney',
      country: 'AU',
      currency: 'AUD',
    });
    await addClass(api, await addActiveTerm(api), { weekday: 1, start_time: '09:00' });
    await page.goto(url);
    await expect(page.locator('.day').first()).toContainText(/^Monday 15 Feb9:00\sam/);
    await expect(page.getByText('All times are Sydney time')).toBeVisible();
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the filter and the jumps work', async ({ page, api }) => {
    const { term } = await addClassToday(api);
    await addClass(api, term, { name: 'Yoga' });
    await page.goto(await publish(api));
    await expect(page.getByRole('listitem')).toHaveCount(8);

    await page.getByRole('navigation', { name: 'Filter by class' }).getByText('Yoga').click();
    await expect(page.getByRole('heading', { level: 4 })).toHaveText(Array<string>(4).fill('Yoga'));
    await page.getByRole('link', { name: '1 Mar' }).click();
    await expect(page.getByRole('heading', { name: /^In 3 weeks/ })).toBeInViewport();
  });
});

test('a first visit to 40 sessions is small, still and asks nobody else', async ({
  page,
  api,
  account,
  standIn,
  context,
}) => {
  const term = await addActiveTerm(api);
  for (let n = 0; n < 10; n++) await addClass(api, term, { name: `Class ${n}`, weekday: n % 7 });

  await putPhoto(standIn.url, account.token, await grainyPicture());
  const url = await publish(api, { about: 'Small and friendly. '.repeat(10) });

  const load = await measureFirstLoad(page, url);

  await expect(page.getByRole('listitem')).toHaveCount(40);
  expect(load.htmlBytes).toBeLessThanOrEqual(14_000);
  await expect(page.getByRole('listitem').first()).toBeInViewport({ ratio: 1 });
  expect(load.photoBytes).toBeLessThanOrEqual(30_000);
  expect(load.totalBytes - load.photoBytes).toBeLessThanOrEqual(50_000);
  expect(load.requests.map((asked) => new URL(asked).origin)).toEqual(Array(6).fill(standIn.url));
  expect(load.layoutShift).toBe(0);
  expect(await context.cookies()).toEqual([]);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${url}/calendar.ics`);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`in ${colorScheme}, axe finds nothing and nothing overflows`, async ({ page, api }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    const check = async (address: string, width: number) => {
      await page.setViewportSize({ width, height: 844 });
      await page.goto(address);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${String(nodes[0]?.html)}`);
      expect(found, `${address} at ${width}`).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    };
    const url = await publish(api, {
      name: 'W'.repeat(80),
      about: 'All levels welcome.',
      ...ADVICE,
    });
    await check(url, 320);

    const { session, sessions } = await addClassToday(api, { capacity: 5, ...FACTS });
    const other = await addActiveTerm(api, { exclusion_dates: ['2027-02-18'] });
    await addClass(api, other, { name: 'M'.repeat(60), location: 'L'.repeat(80), weekday: 4 });
    await addClass(api, await addActiveTerm(api, { start_date: '2027-04-01' }));
    await api(sessionApi.cancel, { id: String(sessions[3]?.id) });
    await api(sessionApi.update, { id: session.id, body: { start_time: '19:00' } });

    for (const [at, accent] of accentNames.entries()) {
      await publish(api, { accent });
      await check(url, at % 2 === 0 ? 320 : 1280);
    }
    for (const path of ['/embed', `/sessions/${session.id}`, '/sessions/gone', '-unknown']) {
      await check(url + path, 320);
    }
  });
}

for (const scale of [1, 1.5, 2]) {
  test(`the pages fit a 320-point phone with text at ${scale * 100}%`, async ({ page, api }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await setTextScale(page, scale);
    const { term, session } = await addClassToday(api, {
      capacity: 3,
      term_price: '1234',
      ...FACTS,
    });
    await addClass(api, term, { name: 'Postnatal Pilates' });
    const form = await api(formApi.update, {
      id: (await publishForm(api)).id,
      body: { title: 'Registration', fields: [{ key: 'hurt', label: 'Injured?', type: 'yes_no' }] },
    });
    for (const country of ['GB', 'US']) {
      const url = await publish(api, { country, ...ADVICE });
      for (const address of [
        url,
        `${url}/sessions/${session.id}`,
        `${form.url}?session=${session.id}`,
      ]) {
        await page.goto(address);
        await expect.poll(() => textFaults(page), { message: address }).toEqual([]);
      }
    }
  });
}

test("the embed's height settles on another site, follows the filter, and jumps", async ({
  page,
  api,
}) => {
  const { term } = await addClassToday(api);
  await addClass(api, term, { name: 'Yoga' });
  const snippet = embedSnippet(await publish(api), 'Class schedule');
  const site = await hostSite(snippet);
  try {
    await page.goto(site.url);
    const frame = page.getByTitle('Class schedule');
    const schedule = frame.contentFrame();
    const height = async () => Number((await frame.boundingBox())?.height);
    const spare = async () =>
      Math.trunc((await height()) - Number((await schedule.locator('body').boundingBox())?.height));

    await expect.poll(spare).toBe(0);
    const full = await height();
    await schedule.getByRole('navigation', { name: 'Filter by class' }).getByText('Yoga').click();
    await expect.poll(height).toBeLessThan(full);
    await expect.poll(spare).toBe(0);
    await schedule.getByRole('link', { name: '1 Mar' }).click();
    await expect(schedule.getByRole('heading', { name: /^In 3 weeks/ })).toBeInViewport();
    expect(await page.evaluate(() => scrollY)).toBeGreaterThan(500);
    await expect(schedule.getByRole('link', { name: /^Sign up/ }).first()).toHaveAttribute(
      'target',
      '_blank',
    );
  } finally {
    site.close();
  }
});
