import { expect, it } from 'vitest';

import { publishForm, useTestServer } from '../../testing';

const builtIn = await useTestServer();

it('says what is kept and for how long, and every form links to it', async () => {
  const form = await publishForm((await builtIn.signUp()).api);
  expect(await (await fetch(form.url)).text()).toContain('href="/privacy"');
  expect(await (await fetch(`${builtIn.url}/privacy`)).text()).toContain('Thirty days after');
});
