import type { SensorLocation } from '~/features/Sensor/Sensor';

// The least heights in points, with margins. A long name or large text only adds to them.
const MIN_CARD_HEIGHT = 126;
const MIN_ROOM_HEADING_HEIGHT = 28;
const MIN_SITE_HEADING_HEIGHT = 52;

/** How many of `rows` are enough to fill `height` points. The first site's heading is not a row's. */
export function countRowsToFill(rows: readonly SensorLocation[], height: number): number {
  let filledHeight = 0;
  for (const [index, { site, room }] of rows.entries()) {
    if (filledHeight >= height) return index;
    const previousRow = rows[index - 1];
    if (previousRow && previousRow.site !== site) filledHeight += MIN_SITE_HEADING_HEIGHT;
    if (previousRow?.room !== room) filledHeight += MIN_ROOM_HEADING_HEIGHT;
    filledHeight += MIN_CARD_HEIGHT;
  }
  return rows.length;
}
