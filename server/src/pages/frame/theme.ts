import { accentNames, accents, ON_ACCENT, palettes, type Scheme } from '@studio/core';

import { assetPath, fonts } from './assets';

function schemeRules(scheme: Scheme): string {
  const colours = Object.entries<string>({ ...palettes[scheme] }).map(
    ([name, colour]) => `--${name}:${colour}`,
  );
  const inks = accentNames.map(
    (name) => `[data-accent=${name}]{--accent-text:${accents[name].text[scheme]}}`,
  );
  return `:root{${colours.join(';')}}${inks.join('')}`;
}

const accentRules = accentNames.map((name) => {
  const { fill, gradient } = accents[name];
  return `[data-accent=${name}]{--accent:${fill};--accent-stops:${gradient.join()}}`;
});

// `optional`: a font that arrives late waits for the next visit, so no text ever moves.
const fontRules = fonts.map(
  ({ family, weight, file }) =>
    `@font-face{font-family:${family};font-weight:${weight};font-display:optional;src:url(${assetPath(file)})}`,
);

/** Core's colour tokens as CSS variables. It holds every accent, so an open page can change its own. */
export const themeCss = [
  ...fontRules,
  `:root{--on-accent:${ON_ACCENT}}`,
  ...accentRules,
  schemeRules('light'),
  `@media(prefers-color-scheme:dark){${schemeRules('dark')}}`,
].join('');
