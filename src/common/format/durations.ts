import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { i18n } from '../translations/i18n';
import type { Language } from '../translations/languages';

/** In Arabic, a duration is genitive after a preposition and nominative on its own. */
export type GrammaticalCase = 'genitive' | 'nominative';

/** Returns the days, hours and minutes of `durationMs`, from the largest non-zero unit down. */
function splitIntoUnits(
  language: Language,
  durationMs: number,
  grammaticalCase: GrammaticalCase
): (string | null)[] {
  const t = i18n.getFixedT(language);
  const units = [
    { unit: 'days', count: Math.floor(durationMs / DAY_MS) },
    { unit: 'hours', count: Math.floor((durationMs % DAY_MS) / HOUR_MS) },
    { unit: 'minutes', count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) },
  ] as const;
  return units.slice(units.findIndex(({ count }) => count > 0)).map(({ unit, count }) => {
    if (count === 2 && grammaticalCase === 'nominative') return t(`format.nominativeDual.${unit}`);
    return count > 0 ? t(`format.${unit}`, { count }) : null;
  });
}

/** The two largest units, rounded down: "52 min", "2 h 5 min", "3 days 4 h". */
export function formatDuration(
  language: Language,
  durationMs: number,
  grammaticalCase: GrammaticalCase = 'genitive'
): string {
  if (durationMs <= 0) return i18n.t('format.minutes', { lng: language, count: 0 });
  const [major, minor] = splitIntoUnits(language, durationMs, grammaticalCase);
  if (!major) return i18n.t('format.underOneMinute', { lng: language });
  return minor ? i18n.t('format.twoUnits', { lng: language, major, minor }) : major;
}

/** The largest unit: "Just now", "2 h ago". A negative `ageMs` is "Just now". */
export function formatAge(language: Language, ageMs: number): string {
  const [duration] = splitIntoUnits(language, Math.max(ageMs, 0), 'genitive');
  return duration
    ? i18n.t('format.ago', { lng: language, duration })
    : i18n.t('format.justNow', { lng: language });
}
