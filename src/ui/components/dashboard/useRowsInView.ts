import { useEffect, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { EvaluatedSensor } from '~/features/Sensor/dashboardRows';
import type { DashboardFilters } from '~/features/Sensor/dashboardSlice';

import { countRowsToFill } from './countRowsToFill';

/** In points: the screen's header and the tab bar, without safe areas. */
const MIN_BARS_HEIGHT = 126;

/** In points: the tiles and the first site's heading. */
const MIN_LIST_HEADER_HEIGHT = 114;

interface RowsInView {
  /** For the first frame of a launch, only the rows in view. */
  listedRows: EvaluatedSensor[];
  /** For the first frame after a filter, the index of the first row out of view. Else Infinity. */
  firstDeferredIndex: number;
  /** The `onLayout` of the list's header. */
  measureHeader: (event: LayoutChangeEvent) => void;
}

/**
 * Defers the rows out of view by one frame, at launch and after a change of `filters`. FlashList
 * alone renders about twice as many cards as are in view before it shows any.
 */
export function useRowsInView(rows: EvaluatedSensor[], filters: DashboardFilters): RowsInView {
  const listHeight = useWindowDimensions().height - MIN_BARS_HEIGHT;
  const [headerHeight, setHeaderHeight] = useState(MIN_LIST_HEADER_HEIGHT);
  const [renderedFilters, setRenderedFilters] = useState<DashboardFilters | null>(null);
  const rowCountInView = countRowsToFill(rows, listHeight - headerHeight);
  const isDeferring = renderedFilters !== filters && rowCountInView < rows.length;

  // Not useDeferredValue: FlashList changes its layouts during a render, which React may abandon.
  useEffect(() => {
    if (!isDeferring) return;
    const frameId = requestAnimationFrame(() => setRenderedFilters(filters));
    return () => cancelAnimationFrame(frameId);
  }, [isDeferring, filters]);

  return {
    // Independent of the measured header, so that the list does not shrink during its first layout.
    listedRows:
      isDeferring && renderedFilters === null
        ? rows.slice(0, countRowsToFill(rows, listHeight - MIN_LIST_HEADER_HEIGHT))
        : rows,
    firstDeferredIndex: isDeferring ? rowCountInView : Infinity,
    measureHeader: event => setHeaderHeight(event.nativeEvent.layout.height),
  };
}
