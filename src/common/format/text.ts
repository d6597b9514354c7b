import { detectScript } from '../constants/typography';
import { getDirection, type Language } from '../translations/languages';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps the sign, digits and unit of `text` in order inside right-to-left text. */
export function isolateLeftToRight(language: Language, text: string): string {
  return getDirection(language) === 'rtl'
    ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

/** Gives a name or a note its own direction, whatever the direction of the text around it. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Joins the non-empty parts with a middle dot: "Central Warehouse · Cold room". */
export function joinWithDots(parts: readonly (string | null | undefined | false)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  // Unless each part is isolated, a number attaches itself to a neighbour in the other script.
  const hasMixedScripts = new Set(texts.map(detectScript)).size > 1;
  return (hasMixedScripts ? texts.map(isolateText) : texts).join(' · ');
}

/** Ignores case, Arabic diacritics, and the letter variants that people type interchangeably. */
export function normalizeSearchText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\u064B-\u0652\u0640]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - '٠'.charCodeAt(0)));
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}
