import { i18n } from '../translations/i18n';
import type { Language } from '../translations/languages';
import { isolateLeftToRight } from './text';

export const CELSIUS = '°C';

/** Shown in place of a value that a sensor has not reported. */
export const MISSING_VALUE = '–';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

function removeTrailingZeros(value: number): string {
  return String(Number(value.toFixed(2)));
}

function applyMinusSign(digits: string): string {
  return digits.replace('-', Number(digits) === 0 ? '' : MINUS_SIGN);
}

function appendCelsius(language: Language, digits: string): string {
  return isolateLeftToRight(language, `${applyMinusSign(digits)}${NO_BREAK_SPACE}${CELSIUS}`);
}

/** "−19.1". Without `fractionDigits`, up to two decimals and no trailing zeros: "8", "7.25". */
export function formatNumber(language: Language, value: number, fractionDigits?: number): string {
  const digits =
    fractionDigits === undefined ? removeTrailingZeros(value) : value.toFixed(fractionDigits);
  return isolateLeftToRight(language, applyMinusSign(digits));
}

/** "−0.4 °C". */
export function formatTemperature(
  language: Language,
  celsius: number | null,
  fractionDigits = 1
): string {
  return celsius === null
    ? MISSING_VALUE
    : appendCelsius(language, celsius.toFixed(fractionDigits));
}

/** "8 °C", "7.25 °C": a limit is shown exactly as configured. */
export function formatTemperatureLimit(language: Language, celsius: number): string {
  return appendCelsius(language, removeTrailingZeros(celsius));
}

/** "58%", for humidity, battery and shares from 0 to 100. */
export function formatPercent(
  language: Language,
  percent: number | null,
  fractionDigits = 0
): string {
  return percent === null
    ? MISSING_VALUE
    : isolateLeftToRight(language, `${percent.toFixed(fractionDigits)}%`);
}

/** "60%", "62.5%": a limit is shown exactly as configured. */
export function formatHumidityLimit(language: Language, percent: number): string {
  return isolateLeftToRight(language, `${removeTrailingZeros(percent)}%`);
}

/** "2 to 8 °C". */
export function formatTemperatureRange(language: Language, min: number, max: number): string {
  return i18n.t('format.range', {
    lng: language,
    from: formatNumber(language, min),
    to: formatTemperatureLimit(language, max),
  });
}

/** "35 to 60%". */
export function formatHumidityRange(language: Language, min: number, max: number): string {
  return i18n.t('format.range', {
    lng: language,
    from: formatNumber(language, min),
    to: formatHumidityLimit(language, max),
  });
}
