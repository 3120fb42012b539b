import { accents, ON_ACCENT, palettes, type Studio } from '@studio/core';
import i18next from 'i18next';
import escape from 'lodash/escape';
import { toString as drawQr } from 'qrcode';

import { bareAddress } from '../../utils/links';

const LONG_NAME = 28;

/** Sized to fit both A4 and Letter. The code is black on white, so it survives a photocopier. */
function stylesFor({ accent, name }: Studio): string {
  const { fill, gradient, text } = accents[accent];
  const { text: ink, secondary } = palettes.light;
  return `
    @page { margin: 12mm }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    html { font-size: 4.6mm }
    body { color: ${ink}; text-align: center; overflow-wrap: anywhere;
      font-family: 'Avenir Next', Montserrat, Roboto, 'Helvetica Neue', sans-serif }
    header { display: flex; flex-direction: column; justify-content: center; gap: .8rem;
      min-height: 19rem; padding: 2rem 3rem 5.5rem; border-radius: 2rem; color: ${ON_ACCENT};
      background: ${fill} linear-gradient(135deg, ${gradient.join(', ')}) }
    .kicker { font-weight: 600; letter-spacing: .25em; text-transform: uppercase }
    h1 { font-size: ${name.length > LONG_NAME ? 2.2 : 3.8}rem; line-height: 1.1; letter-spacing: -.02em }
    .about { font-size: 1.15rem; line-height: 1.35 }
    figure { width: 22rem; margin: -4rem auto 1.6rem; padding: 1rem; background: #fff;
      border: .3rem solid ${fill}; border-radius: 2rem }
    svg { display: block; width: 100% }
    h2 { font-size: 2.4rem; letter-spacing: -.02em }
    .promise { max-width: 24rem; margin: .5rem auto 1.2rem; font-size: 1.15rem; color: ${secondary} }
    .address { font-size: 1.25rem; font-weight: 700; color: ${text.light} }`;
}

export async function posterHtml(studio: Studio): Promise<string> {
  const code = await drawQr(studio.public_url, { type: 'svg', margin: 2 });
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width">
  <title>${escape(studio.name)}</title>
  <style>${stylesFor(studio)}</style>
</head>
<body>
  <header>
    <p class="kicker">${i18next.t('publishing.poster.kicker')}</p>
    <h1 dir="auto">${escape(studio.name)}</h1>
    <p class="about" dir="auto">${escape(studio.about)}</p>
  </header>
  <figure>${code}</figure>
  <h2>${i18next.t('publishing.poster.headline')}</h2>
  <p class="promise">${i18next.t('publishing.poster.promise')}</p>
  <p class="address">${escape(bareAddress(studio.public_url))}</p>
</body>
</html>`;
}
