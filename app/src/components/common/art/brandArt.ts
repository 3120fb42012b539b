/** The mark, on a 100-wide square: a tick that is also a figure mid-stretch. */
export const brandArt = {
  body: 'M25 54 L43 72 L77 31',
  bodyWidth: 11,
  head: { cx: 43, cy: 36, r: 9 },
} as const;
