/** Colour tokens shared by the app and the public pages. */
export type Scheme = 'light' | 'dark';

export interface Palette {
  background: string;
  surface: string;
  raised: string;
  border: string;
  text: string;
  secondary: string;
  muted: string;
  good: string;
  warning: string;
  danger: string;
}

export const palettes: Record<Scheme, Palette> = {
  dark: {
    background: '#111018',
    surface: '#1A1724',
    raised: '#221E2E',
    border: '#332D42',
    text: '#FFFFFF',
    secondary: '#C8C4DA',
    muted: '#9B95B5',
    good: '#66D17A',
    warning: '#FF7A00',
    danger: '#FF5252',
  },
  light: {
    background: '#F7F7FA',
    surface: '#FFFFFF',
    raised: '#F0EEF5',
    border: '#DED9E8',
    text: '#201C29',
    secondary: '#514B60',
    muted: '#70697E',
    good: '#287A3E',
    warning: '#A64F00',
    danger: '#C62828',
  },
};

export const accentNames = ['violet', 'teal', 'pink', 'blue'] as const;
export type AccentName = (typeof accentNames)[number];

export interface AccentColours {
  fill: string;
  text: Record<Scheme, string>;
  gradient: readonly [string, string, string];
}

/** Text drawn on an accent's fill or gradient. */
export const ON_ACCENT = '#FFFFFF';

export const accents: Record<AccentName, AccentColours> = {
  violet: {
    fill: '#7C3AED',
    text: { dark: '#A78BFA', light: '#6530C9' },
    gradient: ['#7C3AED', '#B91C5C', '#C65300'],
  },
  teal: {
    fill: '#007D8A',
    text: { dark: '#77E5DC', light: '#006C75' },
    gradient: ['#007D8A', '#007A68', '#5B21B6'],
  },
  pink: {
    fill: '#CC1F66',
    text: { dark: '#FF9ABD', light: '#B01858' },
    gradient: ['#CC1F66', '#C65300', '#6D28D9'],
  },
  blue: {
    fill: '#2563EB',
    text: { dark: '#93C5FD', light: '#1D4ED8' },
    gradient: ['#2563EB', '#0F766E', '#5B21B6'],
  },
};

/** Hue, saturation and lightness. */
const STRIPES = [
  '84, 70%, 42%', // lime
  '300, 55%, 42%', // plum
  '0, 78%, 54%', // red
  '330, 85%, 64%', // pink
  '176, 80%, 37%', // teal
  '45, 95%, 48%', // gold
  '262, 78%, 63%', // violet
  '198, 90%, 60%', // sky
  '25, 45%, 42%', // brown
  '24, 95%, 54%', // orange
  '215, 16%, 55%', // slate
  '140, 62%, 36%', // green
  '222, 85%, 54%', // blue
];

/** FNV-1a, mixed once more so that the last letter counts too, as a fraction below 1. */
function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (Math.imul(hash, 0x7feb352d) >>> 0) / 2 ** 32;
}

/** Keyed by name, so a class keeps its colour from one term to the next. */
export function classColour(className: string): string {
  const stripe = STRIPES[Math.floor(hashOf(className.toLowerCase()) * STRIPES.length)];
  return `hsl(${stripe ?? ''})`;
}
