import { accents, ON_ACCENT, palettes } from '@studio/core';
import type { AccentColours, AccentName, Palette, Scheme } from '@studio/core';
import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';

import { corner, space, typeScale } from './tokens';

/** What a pill, notice or figure means. */
export type Tone = 'neutral' | 'accent' | 'good' | 'warning' | 'danger';
/** Any colour that text or an icon may take. */
export type Ink = Tone | 'text' | 'secondary' | 'muted' | 'onAccent';

export interface Look {
  scheme: Scheme;
  palette: Palette;
  accent: { fill: string; text: string; gradient: AccentColours['gradient'] };
  ink: Record<Ink, string>;
  /** A faint ground for each tone, on which that tone's ink is readable. */
  wash: Record<Tone, string>;
  /** The edge of an input, stronger than a card's border. */
  outline: string;
  space: typeof space;
  corner: typeof corner;
  typeScale: typeof typeScale;
}

/** Opaque, so contrast does not depend on what lies beneath. */
function blend(colour: string, ground: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const channel = (hex: string): number => parseInt(hex.slice(at, at + 2), 16);
    return Math.round(channel(colour) * share + channel(ground) * (1 - share));
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export function lookFor(scheme: Scheme, accentName: AccentName): Look {
  const palette = palettes[scheme];
  const { fill, gradient, text } = accents[accentName];
  const { good, warning, danger, secondary, muted } = palette;
  const tones = { neutral: secondary, accent: text[scheme], good, warning, danger };
  return {
    scheme,
    palette,
    accent: { fill, gradient, text: tones.accent },
    ink: { ...tones, text: palette.text, secondary, muted, onAccent: ON_ACCENT },
    wash: mapValues(tones, (tone) => blend(tone, palette.surface, scheme === 'dark' ? 0.13 : 0.1)),
    outline: blend(muted, palette.surface, scheme === 'dark' ? 0.64 : 0.75),
    space,
    corner,
    typeScale,
  };
}

export const LookContext = createContext(lookFor('light', 'violet'));

export function useLook(): Look {
  return useContext(LookContext);
}
