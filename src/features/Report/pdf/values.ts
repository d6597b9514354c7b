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
  if (durationMs <= 0) return createParagraph('body', MISSING_VALUE);
  // A narrow cell wraps between the units, and never between a number and its unit.
  const text = formatReportDuration(language, durationMs).replace(/(\d) /g, '$1\u00A0');
  return createParagraph(style, text);
}
