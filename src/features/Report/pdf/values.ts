import { formatNumber, MISSING_VALUE } from '~/common/format/numbers';
import { isolateLeftToRight } from '~/common/format/text';
import type { Language } from '~/common/translations/languages';

import { formatReportDuration } from '../reportFormat';
import type { Breach } from '../summarizeSensor';
import { createParagraph, type Paragraph } from './blocks';

const ARROWS = { above: '↑', below: '↓' };

/** Puts an arrow before an out-of-range value, so that it stands out in monochrome too. */
export function markBreach(language: Language, text: string, breach: Breach): string {
  return breach ? isolateLeftToRight(language, `${ARROWS[breach]}\u00A0${text}`) : text;
}

export function formatTableValue(
  language: Language,
  value: number | null,
  fractionDigits: number,
  breach: Breach
): string {
  if (value === null) return MISSING_VALUE;
  return markBreach(language, formatNumber(language, value, fractionDigits), breach);
}

export function createValueCell(...args: Parameters<typeof formatTableValue>): Paragraph {
  const [, , , breach] = args;
  return createParagraph(breach ? 'excursion' : 'body', formatTableValue(...args));
}

export function createDurationCell(
  language: Language,
  durationMs: number,
  style: 'excursion' | 'body'
): Paragraph {
  return durationMs > 0
    ? createParagraph(style, formatReportDuration(language, durationMs))
    : createParagraph('body', MISSING_VALUE);
}
