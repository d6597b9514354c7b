import type { History } from './History';
import { READINGS_PAGE_SIZE, type Reading, type ReadingsPage } from './historyApi';

/** Pages a history of single readings, newest first. A history holds no battery levels. */
export function getCachedReadingsPage(
  history: History,
  sensorId: string,
  page: number
): ReadingsPage {
  const readings = history.items
    .flatMap(({ temperature: { min, minAt }, humidity }): Reading[] =>
      min === null || minAt === null
        ? []
        : [
            {
              sensorId,
              at: minAt,
              temperature: min,
              humidity: humidity?.min ?? null,
              battery: null,
            },
          ]
    )
    .reverse();
  return {
    items: readings.slice((page - 1) * READINGS_PAGE_SIZE, page * READINGS_PAGE_SIZE),
    page,
    pageSize: READINGS_PAGE_SIZE,
    totalCount: readings.length,
  };
}
