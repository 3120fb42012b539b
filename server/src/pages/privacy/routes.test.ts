import { expect, it } from 'vitest';

import { publishForm, useTestServer } from '../../testing';

const PRIVACY_URL = 'https://example.com/our-policy';
const builtIn = await useTestServer();
const replaced = await useTestServer({
  adjust: (env) => ({ ...env, settings: { ...env.settings, PRIVACY_URL } }),
});

it('says what is kept and for how long, and every form links to it', async () => {
  const form = await publishForm((await builtIn.signUp()).api);
  expect(await (await fetch(form.url)).text()).toContain('href="/privacy"');
  expect(await (await fetch(`${builtIn.url}/privacy`)).text()).toContain('Thirty days after');
});

it("leads to the operator's own policy, if there is one", async () => {
  const { headers } = await fetch(`${replaced.url}/privacy`, { redirect: 'manual' });
  expect(headers.get('location')).toBe(PRIVACY_URL);
});
