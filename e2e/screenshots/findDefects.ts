import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '~/common/constants/sizes';

/** Latin text that belongs on an Arabic screen: names, abbreviations, codes and addresses. */
const UNTRANSLATED_TERM = /Frostline|English|\S+@\S+|\b[A-Z][A-Z\d-]*\b/g;

/** The defects of the visible screen that can be measured, one message each. */
export function findLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(minTargetSize => {
    const root = Array.from(document.querySelectorAll('[aria-modal=true]')).at(-1) ?? document.body;
    const isExposed = (element: Element): boolean =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], noscript');
    const defects: string[] = [];

    const controls = root.querySelectorAll<HTMLElement>('button, input, textarea, [tabindex="0"]');
    for (const control of Array.from(controls).filter(isExposed)) {
      const name = control.ariaLabel ?? control.innerText;
      const { width, height } = control.getBoundingClientRect();
      // A modal's focus traps are focusable and have no size.
      if (width * height === 0) continue;
      if (!name) defects.push(`Control without a name: ${control.outerHTML.slice(0, 120)}`);
      if (control.tagName === 'DIV' && !control.role) defects.push(`No role: ${name}`);
      if (Math.round(Math.min(width, height)) < minTargetSize) {
        defects.push(`Target of ${Math.round(width)}×${Math.round(height)}: ${name}`);
      }
    }

    let wordCount = 0;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const parent = node.parentElement;
      if (!parent || !isExposed(parent)) continue;
      const isTruncated = getComputedStyle(parent).textOverflow === 'ellipsis';
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{M}\d.:]+/gu)) {
        wordCount++;
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, right, height } = range.getBoundingClientRect();
        const lineHeight = range.getClientRects()[0]?.height ?? height;
        if (height > lineHeight * 1.4) defects.push(`Word broken across lines: ${word}`);
        if (!isTruncated && (left < 0 || right > innerWidth)) defects.push(`Off screen: ${word}`);
      }
    }
    if (wordCount === 0) defects.push('The screen is blank');
    return [...new Set(defects)];
  }, MIN_TOUCH_TARGET);
}

/** Latin words in the page's text and accessibility labels. */
export async function findLatinWords(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = Array.from(
      document.querySelectorAll('[aria-label]'),
      ({ ariaLabel }) => ariaLabel
    );
    return [document.body.innerText, ...labels].join('\n');
  });
  return [...new Set(text.replace(UNTRANSLATED_TERM, '').match(/[A-Za-z]{2,}/g))];
}
