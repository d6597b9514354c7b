import { isDeepStrictEqual } from 'node:util';
import type { LimitColumns } from '../sensor/limitColumns.js';
import type { SensorLimit } from '../sensor/sensorLimit.entity.js';
import type { History } from './history.schemas.js';

/** `limitHistory` is oldest first. The first limits also apply to earlier times. */
export function getLimitsAt(limitHistory: SensorLimit[], timeMs: number): SensorLimit {
  const limits =
    limitHistory.findLast(({ validFrom }) => validFrom.getTime() <= timeMs) ?? limitHistory[0];
  if (!limits) throw new Error('limitHistory is empty.');
  return limits;
}

/** Returns the temperature and humidity limits in force at `from`, then each change until `to`. */
export function listLimitPeriods(
  limitHistory: SensorLimit[],
  from: Date,
  to: Date
): History['limits'] {
  const initialLimits = { ...getLimitsAt(limitHistory, from.getTime()), validFrom: from };
  const changes = limitHistory
    .slice(1)
    .filter(({ validFrom }) => validFrom > from && validFrom <= to);

  const periods: History['limits'] = [];
  let previousLimits: LimitColumns | undefined;
  for (const { sensorId, offlineAfterMin, validFrom, ...limits } of [initialLimits, ...changes]) {
    if (!isDeepStrictEqual(limits, previousLimits)) periods.push({ validFrom, ...limits });
    previousLimits = limits;
  }
  return periods;
}
