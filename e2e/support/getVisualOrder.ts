import type { Locator } from '@playwright/test';

/** The signs, digits and units of an element's last text node, from left to right as drawn. */
export function getVisualOrder(element: Locator): Promise<string> {
  return element.evaluate(({ lastChild }) => {
    if (!lastChild?.textContent) throw new Error('The element has no text node');
    const range = document.createRange();
    return [...lastChild.textContent.matchAll(/[−\d.°C]/g)]
      .map(({ 0: character, index }) => {
        range.setStart(lastChild, index);
        range.setEnd(lastChild, index + 1);
        return { character, x: range.getBoundingClientRect().x };
      })
      .sort((a, b) => a.x - b.x)
      .map(({ character }) => character)
      .join('');
  });
}
