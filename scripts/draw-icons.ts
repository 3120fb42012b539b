// Redraws the app's icons from the brand mark: npx tsx scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';

import { accents, ON_ACCENT } from '@studio/core';
import sharp from 'sharp';

import { brandArt } from '../app/src/components/common/art/brandArt';

const pictures = [
  { file: 'assets/icon.png', pixels: 1024, corner: 0, scale: 1 },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'assets/adaptive-icon.png', pixels: 1024, corner: 0, scale: 0.66 },
  { file: 'assets/splash.png', pixels: 512, corner: 28, scale: 1 },
  { file: 'assets/favicon.png', pixels: 64, corner: 24, scale: 1.1 },
  { file: 'public/icon-192.png', pixels: 192, corner: 24, scale: 1 },
  { file: 'public/icon-512.png', pixels: 512, corner: 24, scale: 1 },
  { file: 'public/icon-maskable.png', pixels: 512, corner: 0, scale: 0.85 },
];

const { body, bodyWidth, head } = brandArt;
const [from, through, to] = accents.violet.gradient;

for (const { file, pixels, corner, scale } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <linearGradient id="ground" x2="1" y2="1">
      <stop offset="0.1" stop-color="${from}"/>
      <stop offset="0.68" stop-color="${through}"/>
      <stop offset="1" stop-color="${to}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${corner}" fill="url(#ground)"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${body}" fill="none" stroke="${ON_ACCENT}" stroke-width="${bodyWidth}" stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="${ON_ACCENT}"/>
    </g>
  </svg>`;
  const picture = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (corner === 0) picture.removeAlpha();
  await picture.toFile(fileURLToPath(new URL(`../app/${file}`, import.meta.url)));
}
