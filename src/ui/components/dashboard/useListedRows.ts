import { useDeferredValue, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { EvaluatedSensor } from '~/features/Sensor/dashboardRows';
import type { DashboardFilters } from '~/features/Sensor/dashboardSlice';

import { countRowsToFill } from './countRowsToFill';

/** In points: the screen's header and the tab bar, without safe areas. */
const MIN_BARS_HEIGHT = 126;

/** In points: the tiles and the first site's heading. */
const MIN_LIST_HEADER_HEIGHT = 114;

interface ListedRows {
  listedRows: EvaluatedSensor[];
  /** The `onLayout` of the list's header. */
  measureHeader: (event: LayoutChangeEvent) => void;
}

/**
 * Lists only the rows in view for the frame after a launch or a change of `filters`, and all `rows`
 * from the next render on. FlashList alone would render twice as many cards before that frame.
 */
export function useListedRows(rows: EvaluatedSensor[], filters: DashboardFilters): ListedRows {
  const [headerHeight, setHeaderHeight] = useState(MIN_LIST_HEADER_HEIGHT);
  const availableHeight = useWindowDimensions().height - MIN_BARS_HEIGHT - headerHeight;
  const isFirstFrame = useDeferredValue<DashboardFilters | null>(filters, null) !== filters;
  return {
    listedRows: isFirstFrame ? rows.slice(0, countRowsToFill(rows, availableHeight)) : rows,
    measureHeader: event => setHeaderHeight(event.nativeEvent.layout.height),
  };
}
