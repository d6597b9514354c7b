import type { Page } from '@playwright/test';

import { TEXT_VARIANTS } from '~/common/constants/typography';

/**
 * Emulates a phone's text size setting, which react-native-web ignores: each text grows up to its
 * variant's `maxScale`. Returns the count of elements that were not scaled before.
 */
export function applyTextScale(page: Page, textScale: number): Promise<number> {
  const selector = ':is([dir=auto], [dir=auto] > span, input, textarea):not([data-scaled])';
  return page.locator(selector).evaluateAll(
    (elements, { textScale, variants }) => {
      const sizes = elements.map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
      for (const { element, fontSize, lineHeight } of sizes) {
        const variant = variants.find(candidate => candidate.fontSize === fontSize);
        const scale = Math.min(textScale, variant?.maxScale ?? textScale);
        element.dataset.scaled = '';
        element.style.fontSize = `${fontSize * scale}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      }
      return elements.length;
    },
    { textScale, variants: Object.values(TEXT_VARIANTS) }
  );
}
