import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { i18n } from '../translations/i18n';
import type { Language } from '../translations/languages';

/** Returns the days, hours and minutes of `durationMs`, from the largest non-zero unit down. */
function splitIntoUnits(language: Language, durationMs: number): (string | null)[] {
  const units = [
    { key: 'format.days', count: Math.floor(durationMs / DAY_MS) },
    { key: 'format.hours', count: Math.floor((durationMs % DAY_MS) / HOUR_MS) },
    { key: 'format.minutes', count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) },
  ] as const;
  return units
    .slice(units.findIndex(({ count }) => count > 0))
    .map(({ key, count }) => (count > 0 ? i18n.t(key, { lng: language, count }) : null));
}

/** The two largest units, rounded down: "52 min", "2 h 5 min", "3 days 4 h". */
export function formatDuration(language: Language, durationMs: number): string {
  if (durationMs <= 0) return i18n.t('format.minutes', { lng: language, count: 0 });
  const [major, minor] = splitIntoUnits(language, durationMs);
  if (!major) return i18n.t('format.underOneMinute', { lng: language });
  return minor ? i18n.t('format.twoUnits', { lng: language, major, minor }) : major;
}

/** The largest unit: "Just now", "2 h ago". A negative `ageMs` is "Just now". */
export function formatAge(language: Language, ageMs: number): string {
  const [duration] = splitIntoUnits(language, Math.max(ageMs, 0));
  return duration
    ? i18n.t('format.ago', { lng: language, duration })
    : i18n.t('format.justNow', { lng: language });
}
