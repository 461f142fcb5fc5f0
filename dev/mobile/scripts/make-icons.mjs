// Draws the app's icons and splash images from the mark.
import { chromium } from '@playwright/test';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const { MARK_SHAPES, MARK_SIZE } = require('@overline/mobile/src/constants/mark.ts');
const { light, dark } = require('@overline/mobile/src/constants/colors.ts').PALETTES;

const white = { muted: '#ffffff', green: '#ffffff', text: '#ffffff' };

// `share` is the mark's part of the width. Android masks all but the middle 61% of an adaptive
// icon, and the middle two thirds of a splash image, both as circles.
const IMAGES = [
  { name: 'icon', size: 1024, share: 0.62, colors: dark, ground: dark.page },
  { name: 'adaptive-icon', size: 1024, share: 0.42, colors: dark },
  { name: 'monochrome-icon', size: 1024, share: 0.42, colors: white },
  { name: 'splash-light', size: 1024, share: 0.6, colors: light },
  { name: 'splash-dark', size: 1024, share: 0.6, colors: dark },
  { name: 'favicon', size: 96, share: 0.76, colors: dark, ground: dark.page },
];

function drawing({ share, colors, ground = 'none' }) {
  const side = MARK_SIZE / share;
  const corner = (MARK_SIZE - side) / 2;
  const shapes = MARK_SHAPES.map(
    ({ x, y, width, height, rx, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${colors[color]}"/>`,
  );
  return `<svg viewBox="${corner} ${corner} ${side} ${side}"
    style="position: fixed; inset: 0; background: ${ground}">${shapes.join('')}</svg>`;
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
for (const image of IMAGES) {
  const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
  await page.setContent(drawing(image));
  const file = new URL(`../../../apps/mobile/assets/${image.name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(file), omitBackground: !image.ground });
}
await browser.close();
