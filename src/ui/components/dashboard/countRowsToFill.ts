import type { SensorLocation } from '~/features/Sensor/Sensor';

// The least heights in points, with margins. A long name or large text only adds to them.
const MIN_CARD_HEIGHT = 126;
const MIN_ROOM_HEADING_HEIGHT = 28;
const MIN_SITE_HEADING_HEIGHT = 52;

/**
 * How many of `rows` fill `height` points. It is at least one, so that the list does not show its
 * empty state. The first site's heading is in the list's header and does not count.
 */
export function countRowsToFill(rows: readonly SensorLocation[], height: number): number {
  let filledHeight = 0;
  for (const [index, { site, room }] of rows.entries()) {
    const previousRow = rows[index - 1];
    if (previousRow && previousRow.site !== site) filledHeight += MIN_SITE_HEADING_HEIGHT;
    if (previousRow?.room !== room) filledHeight += MIN_ROOM_HEADING_HEIGHT;
    filledHeight += MIN_CARD_HEIGHT;
    if (filledHeight >= height) return index + 1;
  }
  return rows.length;
}
