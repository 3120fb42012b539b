import { embedSnippet, sessionApi } from '@studio/core';

import { addClass, addClassToday } from '../testing/arrange';
import { publish } from '../testing/signups';
import { expectText, test } from './support/firefox';
import { expect } from './support/fixtures';
import { hostSite } from './support/other-site';

test('in Firefox, the schedule and its embed on another site are live', async ({
  firefox,
  api,
}) => {
  const { term, session, sessions } = await addClassToday(api, { capacity: 5 });
  await addClass(api, term, { name: 'Yoga', weekday: 4 });
  const url = await publish(api);

  await firefox.goto(url);
  await expectText(firefox, '.row', '2 left');
  await api(sessionApi.cancel, { id: session.id });
  await expectText(firefox, '.row', 'Cancelled');
  await firefox.click('#filter a[href$=Yoga]');
  await expectText(firefox, '.row', 'Yoga');
  expect(await firefox.evaluate(() => document.documentElement.scrollWidth)).toBeLessThan(391);

  const site = await hostSite(embedSnippet(url, 'Class schedule'));
  try {
    await firefox.goto(site.url);
    const embed = await firefox.waitForFrame((frame) => frame.url().endsWith('/embed'));
    await expectText(embed, '.row', 'Cancelled');
    const overflow = (): Promise<number> =>
      embed.evaluate(() => document.documentElement.scrollHeight - innerHeight);
    await expect.poll(overflow).toBe(0);

    await embed.click('#weeks a:last-child');
    await expect.poll(() => firefox.evaluate(() => scrollY)).toBeGreaterThan(1000);

    const id = String(sessions[3]?.id);
    await api(sessionApi.cancel, { id });
    await expectText(embed, `#session-${id}`, 'Cancelled');
  } finally {
    site.close();
  }
});
