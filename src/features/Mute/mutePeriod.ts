import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';

import { DAY_MS } from '~/common/constants/time';

export const MAX_MUTE_DAYS = 90;

export const MUTE_PRESETS = ['today', 'week', 'month'] as const;

export type MutePreset = (typeof MUTE_PRESETS)[number];

export interface MutePeriod {
  from: Date;
  until: Date;
}

export type MutePeriodError = 'endNotAfterStart' | 'endInPast' | 'tooLong';

const MONDAY = 1;

/** Ends at 23:59:59.999 in the time zone of `now`. The week ends on Sunday in both languages. */
export function getPresetPeriod(preset: MutePreset, now: Date): MutePeriod {
  const ends = {
    today: endOfDay(now),
    week: endOfWeek(now, { weekStartsOn: MONDAY }),
    month: endOfMonth(now),
  };
  return { from: now, until: ends[preset] };
}

export function validateMutePeriod({ from, until }: MutePeriod, now: Date): MutePeriodError | null {
  if (until <= from) return 'endNotAfterStart';
  if (until <= now) return 'endInPast';
  return until.getTime() - from.getTime() > MAX_MUTE_DAYS * DAY_MS ? 'tooLong' : null;
}
