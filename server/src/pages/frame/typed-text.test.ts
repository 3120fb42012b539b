import { h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { expect, it } from 'vitest';

import { HowToPay } from './typed-text';

it("links a payment address, and takes no bank number for a phone's", () => {
  const text = 'https://pay.example/jo, or 07-70-09 00123456 <now>';
  const html = renderToString(h(HowToPay, { text, country: 'GB' }));
  expect(html.match(/href="[^"]*"/g)).toEqual(['href="https://pay.example/jo"']);
  expect(html).toContain('<span class="whole">07-70-09</span> 00123456 &lt;now>');
});
