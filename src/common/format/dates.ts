import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { i18n } from '../translations/i18n';
import type { Language } from '../translations/languages';

/**
 * A Date, epoch milliseconds or an ISO 8601 string. A date-only string is a local day.
 * Output is in the phone's time zone, unless the value is a `TZDate`.
 */
export type DateInput = Date | number | string;

// date-fns writes Western digits in Arabic on every platform, which Intl does not.
const LOCALES = { en: enGB, ar };

function parseDateInput(value: DateInput): Date | number {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Formats with a date-fns `pattern`. */
export function formatDatePattern(language: Language, value: DateInput, pattern: string): string {
  return format(parseDateInput(value), pattern, { locale: LOCALES[language] });
}

/** "14:32". */
export function formatTime(language: Language, value: DateInput): string {
  return formatDatePattern(language, value, 'HH:mm');
}

/** "3 Jan". */
export function formatShortDate(language: Language, value: DateInput): string {
  return formatDatePattern(language, value, 'd MMM');
}

/** "3 Jan 2027". */
export function formatDate(language: Language, value: DateInput): string {
  return formatDatePattern(language, value, 'd MMM yyyy');
}

function formatDateRelativeToYear(language: Language, value: DateInput, now?: DateInput): string {
  return now !== undefined && isSameYear(parseDateInput(value), parseDateInput(now))
    ? formatShortDate(language, value)
    : formatDate(language, value);
}

/** "3 Jan 2027, 14:30", or "3 Jan, 14:30" when `now` is given and in the same year. */
export function formatDateTime(language: Language, value: DateInput, now?: DateInput): string {
  return i18n.t('format.dateTime', {
    lng: language,
    date: formatDateRelativeToYear(language, value, now),
    time: formatTime(language, value),
  });
}

/** "14:32" on the day of `now`, otherwise "3 Jan, 14:32". */
export function formatRecentTime(language: Language, value: DateInput, now: DateInput): string {
  return isSameDay(parseDateInput(value), parseDateInput(now))
    ? formatTime(language, value)
    : formatDateTime(language, value, now);
}

/** "Today", "Yesterday", "3 Jan" or "3 Jan 2026". */
export function formatDay(language: Language, value: DateInput, now: DateInput): string {
  const date = parseDateInput(value);
  const today = parseDateInput(now);
  if (isSameDay(date, today)) return i18n.t('today', { lng: language });
  if (isSameDay(date, subDays(today, 1))) return i18n.t('yesterday', { lng: language });
  return formatDateRelativeToYear(language, value, now);
}

/** The IANA name of the phone's time zone. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
