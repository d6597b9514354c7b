import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import type { Locale } from '../../http/common.schemas.js';
import type { enDelivery } from '../../translations/en/delivery.js';
import { i18n } from '../../translations/i18n.js';
import type { AlertFacts } from './alertFacts.js';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

const DATE_LOCALES = { en: enGB, ar };

export interface TextSettings {
  locale: Locale;
  timeZone: string;
}

export interface AlertText {
  title: string;
  sentence: string;
  /** The room and the site. */
  location: string;
}

/** Keeps the characters of `text` in order inside an Arabic sentence. */
function isolateText(locale: Locale, opening: string, text: string): string {
  return i18n.dir(locale) === 'rtl' ? `${opening}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}

function formatValue(locale: Locale, metric: AlertFacts['metric'], value: number | null): string {
  if (value === null) return '';
  const digits = String(Number(value.toFixed(2))).replace('-', MINUS_SIGN);
  const unit = metric === 'temperature' ? `${NO_BREAK_SPACE}°C` : '%';
  return isolateText(locale, LEFT_TO_RIGHT_ISOLATE, `${digits}${unit}`);
}

/** "14:05", or "9 Jan 14:05" with the date. */
function formatTime({ locale, timeZone }: TextSettings, time: Date, includesDate: boolean): string {
  const options = { in: tz(timeZone), locale: DATE_LOCALES[locale] };
  const clockTime = isolateText(locale, LEFT_TO_RIGHT_ISOLATE, format(time, 'HH:mm', options));
  return includesDate ? `${format(time, 'd MMM', options)} ${clockTime}` : clockTime;
}

function getTextKey({ severity, metric, direction }: AlertFacts): keyof typeof enDelivery.alert {
  if (metric === 'connectivity') return 'offline';
  if (metric === 'battery') return 'battery';
  if (severity === 'offline') return 'humidityMissing';
  return `${severity}_${metric}_${direction ?? 'above'}`;
}

/** Words an alert in the recipient's language and time zone, in the past tense once it has ended. */
export function describeAlert(alert: AlertFacts, settings: TextSettings, now: Date): AlertText {
  const { locale } = settings;
  const t = i18n.getFixedT(locale, 'delivery');
  const formatName = (name: string): string => isolateText(locale, FIRST_STRONG_ISOLATE, name);
  const key = `alert.${getTextKey(alert)}` as const;
  const start = alert.lastReadingAt ?? alert.startedAt;
  const includesDate = !isSameDay(start, now, { in: tz(settings.timeZone) });
  const values = {
    value: formatValue(locale, alert.metric, alert.value),
    limit: formatValue(locale, alert.metric, alert.threshold),
    start: formatTime(settings, start, includesDate),
    end: formatTime(settings, alert.endedAt ?? now, includesDate),
  };
  // A line takes the direction of its first letter, and names can be in either script.
  const directionMark = i18n.dir(locale) === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  return {
    title: `${t(`${key}.${alert.endedAt ? 'endedTitle' : 'title'}`)}: ${formatName(alert.sensorName)}`,
    sentence: t(`${key}.${alert.endedAt ? 'endedSentence' : 'sentence'}`, values),
    location: `${directionMark}${formatName(alert.roomName)} · ${formatName(alert.siteName)}`,
  };
}
