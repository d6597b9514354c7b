import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { DAY_MS } from '~/common/constants/time';

import type { Period } from '../History/History';
import { isPeriodTooLong, MAX_SENSOR_COUNT } from './reportLimits';

export const PERIOD_PRESETS = ['day', 'week', 'lastMonth', 'custom'] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export interface ReportFormValues {
  sensorIds: string[];
  preset: PeriodPreset;
  /** Applies only to the `custom` preset. */
  customPeriod: Period;
  includeChart: boolean;
  includeAlerts: boolean;
}

/** Each value is a key of `validation` in the report namespace. */
export interface ReportFormErrors {
  sensorIds?: 'sensorsRequired' | 'tooManySensors';
  customPeriod?: 'startInFuture' | 'endBeforeStart' | 'periodTooLong';
}

export function getFormPeriod({ preset, customPeriod }: ReportFormValues, now: number): Period {
  switch (preset) {
    case 'day':
      return { from: now - DAY_MS, to: now };
    case 'week':
      return { from: now - 7 * DAY_MS, to: now };
    case 'lastMonth': {
      const lastMonth = subMonths(now, 1);
      return { from: startOfMonth(lastMonth).getTime(), to: endOfMonth(lastMonth).getTime() };
    }
    case 'custom':
      return customPeriod;
  }
}

function validateSensorIds(sensorIds: string[]): ReportFormErrors {
  if (sensorIds.length === 0) return { sensorIds: 'sensorsRequired' };
  return sensorIds.length > MAX_SENSOR_COUNT ? { sensorIds: 'tooManySensors' } : {};
}

function validatePeriod(period: Period, now: number): ReportFormErrors {
  if (period.to < period.from) return { customPeriod: 'endBeforeStart' };
  if (period.from > now) return { customPeriod: 'startInFuture' };
  return isPeriodTooLong(period) ? { customPeriod: 'periodTooLong' } : {};
}

export function validateReportForm(values: ReportFormValues, now: number): ReportFormErrors {
  return {
    ...validateSensorIds(values.sensorIds),
    ...validatePeriod(getFormPeriod(values, now), now),
  };
}
