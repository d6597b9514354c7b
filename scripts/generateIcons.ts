// Renders assets/images/*.png from the two drawings in assets/artwork/.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';

interface ImageSpec {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** Width of the mark as a fraction of `size`; 0 omits the mark. */
  markScale: number;
  background: 'square' | 'rounded' | 'none';
}

const IMAGES: ImageSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.68, background: 'square' },
  // Android masks an adaptive icon to a circle whose diameter is 61% of the layer.
  // The foreground is white on transparent, so it is also the monochrome layer.
  { fileName: 'adaptive-foreground.png', size: 512, markScale: 0.45, background: 'none' },
  { fileName: 'adaptive-background.png', size: 512, markScale: 0, background: 'square' },
  { fileName: 'notification-icon.png', size: 96, markScale: 1, background: 'none' },
  { fileName: 'logo.png', size: 384, markScale: 0.68, background: 'rounded' },
  // Android 12 and later mask the splash image to a circle, which the mark alone fits.
  { fileName: 'splash.png', size: 640, markScale: 0.9, background: 'none' },
];

function readArtworkUri(fileName: string): string {
  return `data:image/svg+xml;base64,${readFileSync(`assets/artwork/${fileName}`, 'base64')}`;
}

function buildHtml({ size, markScale, background }: ImageSpec): string {
  const backgroundImage =
    background === 'none' ? 'none' : `url(${readArtworkUri('background.svg')})`;
  return `<body style="margin: 0">
    <div style="display: grid; place-items: center; width: ${size}px; height: ${size}px;
      background: ${backgroundImage}; border-radius: ${background === 'rounded' ? 27 : 0}%">
      <img src="${readArtworkUri('mark.svg')}" width="${size * markScale}">
    </div>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(buildHtml(image));
    await page.screenshot({ path: `assets/images/${image.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
