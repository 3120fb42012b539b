import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const corner = { field: 8, button: 12, card: 16, row: 20, banner: 24, round: 999 } as const;

export const size = { target: 44, field: 48, row: 56, dock: 72, add: 56, column: 640 } as const;

export const typeface = {
  display: 'Poppins_700Bold',
  heading: 'Montserrat_600SemiBold',
  body: 'Outfit_400Regular',
} as const;

export const typeScale = {
  figure: { fontFamily: typeface.display, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: typeface.display, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: typeface.heading, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typeface.heading, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typeface.heading, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: typeface.body, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: typeface.body, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: typeface.body, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;

/** Text in fixed chrome (headers, footers, day numbers) grows this much at most. */
export const CHROME_FONT_SCALE = 1.3;

export const FLOATING_SHADOW = '0 4px 20px rgba(0, 0, 0, 0.16)';

export const SCRIM = 'rgba(9, 7, 16, 0.6)';

export const ARRIVAL_MS = 200;
export const PRESSED_SCALE = 0.96;
