import { HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { groupBy } from '~/common/groupBy';

import { isHourly } from './reportLimits';
import { summarizePeriod, type PeriodSummary, type SensorSummary } from './summarizeSensor';

/** date-fns' `startOfHour` would merge the two occurrences of an hour that the clock repeats. */
function getHourStart(time: number): number {
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS;
  return time - (localTime % HOUR_MS);
}

/** The rows of the readings table, oldest first: each reading or, over 7 days, each hour. */
export function* generateReadingRows(summary: SensorSummary): Generator<PeriodSummary> {
  const isHourlyTable = isHourly(summary.period);
  const bucketsByStart = groupBy(
    summary.history.items.filter(({ temperature }) => temperature.count > 0),
    ({ start }) => (isHourlyTable ? getHourStart(Date.parse(start)) : Date.parse(start))
  );
  for (const [from, buckets] of bucketsByStart) {
    const to = isHourlyTable ? from + HOUR_MS : from;
    yield summarizePeriod(buckets, { from, to }, summary.limitSpans);
  }
}
