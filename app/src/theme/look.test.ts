import { accentNames } from '@studio/core';

import { lookFor } from './look';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(one: string, other: string): number {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(['light', 'dark'] as const)('the %s look', (scheme) => {
  test.each(accentNames)('meets WCAG AA contrast in %s', (accentName) => {
    const { palette, ink, wash, accent, outline } = lookFor(scheme, accentName);
    const { onAccent, ...inks } = ink;
    const grounds = [palette.background, palette.surface, palette.raised];
    const pairs = [
      ...grounds.flatMap((ground) => Object.values(inks).map((text) => ({ text, ground }))),
      ...Object.entries(wash).map(([tone, ground]) => ({
        text: ink[tone as keyof typeof wash],
        ground,
      })),
      ...accent.gradient.map((ground) => ({ text: onAccent, ground })),
    ];
    expect(pairs.filter(({ text, ground }) => contrast(text, ground) < 4.5)).toEqual([]);
    expect(contrast(outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
