import { rejectInput } from '../admin/inputError.js';
import type { LimitColumns } from './limitColumns.js';
import { roundToHundredths } from './sensorState.js';

const RANGE_FIELDS = [
  ['tempMin', 'tempMax'],
  ['humMin', 'humMax'],
] as const;

/** `changes` holds the limits that the administrator gave, so that the error names one of those. */
export function checkLimits(limits: LimitColumns, changes: Partial<LimitColumns> = limits): void {
  for (const [minField, maxField] of RANGE_FIELDS) {
    const { [minField]: min, [maxField]: max, cautionMargin } = limits;
    if (min === null || max === null) continue;
    if (min >= max) {
      if (minField in changes) rejectInput(minField, min, `Must be below the maximum ${max}`);
      rejectInput(maxField, max, `Must be above the minimum ${min}`);
    }
    // The sensor would never be normal, so its alerts could never be resolved.
    if (roundToHundredths(max - min) <= 2 * cautionMargin) {
      const message = `Leaves no normal range between ${min} and ${max}. Set a smaller margin`;
      rejectInput('cautionMargin', cautionMargin, message);
    }
  }
}
