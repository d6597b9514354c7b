import { PixelRatio, Platform, type TextStyle } from 'react-native';

import { ARABIC_LINE_HEIGHT_RATIO, detectScript } from '~/common/constants/typography';
import type { Direction } from '~/common/translations/languages';

/** Ascent plus descent of Noto Sans Arabic, over the font size. */
const ARABIC_FONT_HEIGHT_RATIO = 2.112;

const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };
const ISOLATED_TEXT = /[\u2066-\u2068][^\u2069]*\u2069/g;
const LATIN_LETTER = /[a-z]/i;
const LATIN_OR_ARABIC_LETTER = /[a-z\u0600-\u06FF]/i;

/**
 * When a line is shorter than its font, iOS removes the difference above the baseline only, which
 * clips the hamza of "أ". This moves the text down by half of it and keeps the outer height.
 */
export function getArabicBaselineStyle(fontSize: number, maxScale: number): TextStyle | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const scaledFontSize = fontSize * Math.min(PixelRatio.getFontScale(), maxScale);
  const offset = (scaledFontSize * (ARABIC_FONT_HEIGHT_RATIO - ARABIC_LINE_HEIGHT_RATIO)) / 2;
  return { paddingTop: offset, marginBottom: -offset };
}

/**
 * Android ignores `writingDirection` and uses the first letter outside isolates, or else
 * left-to-right. Returns the prefix that makes `arabicText` run in `direction`, if it needs one.
 */
export function getDirectionMark(arabicText: string, direction: Direction): string | undefined {
  if (Platform.OS !== 'android') return undefined;
  // An Arabic name on its own runs right-to-left in the English UI too.
  if (direction === 'ltr' && !LATIN_LETTER.test(arabicText)) return undefined;
  const [firstLetter = ''] =
    LATIN_OR_ARABIC_LETTER.exec(arabicText.replace(ISOLATED_TEXT, '')) ?? [];
  const inferredDirection = detectScript(firstLetter) === 'arabic' ? 'rtl' : 'ltr';
  return inferredDirection === direction ? undefined : DIRECTION_MARKS[direction];
}
