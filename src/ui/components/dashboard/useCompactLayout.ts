import { useWindowDimensions } from 'react-native';

import type { RequestState } from '~/common/api/RequestState';
import { selectAlarmProblem } from '~/features/Alarm/deviceSlice';
import { selectRefusedRequests } from '~/features/OfflineQueue/offlineQueueSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';

import { useStartedMutes } from '../mute/useStartedMutes';

/** In points: a banner with its message and margin. */
const BANNER_HEIGHT = 80;

/** In points: the bars, the tiles, the Overview row, the headings and one card. */
const HEIGHT_WITHOUT_BANNERS = 485;

export interface CompactLayout {
  hasCompactBanners: boolean;
  /** A button in the header replaces the Overview row. */
  hasOverviewButton: boolean;
}

/** What gives up its space when banners or large text would push the first card out of view. */
export function useCompactLayout(request: RequestState<unknown>): CompactLayout {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const bannerCount = [
    useAppSelector(selectAlarmProblem),
    useStartedMutes().length > 0,
    useAppSelector(selectRefusedRequests).length > 0,
    request.error,
  ].filter(Boolean).length;

  const isTooShort = HEIGHT_WITHOUT_BANNERS + bannerCount * BANNER_HEIGHT > height;
  return {
    hasCompactBanners: bannerCount > 1 && (isTooShort || isLargeText),
    // At a large text size, a third button would wrap the title.
    hasOverviewButton: isTooShort && !isLargeText,
  };
}
