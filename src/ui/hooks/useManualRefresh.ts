import { useState } from 'react';

import type { RequestState } from '~/common/api/RequestState';

export interface ScreenRequest<Data> extends RequestState<Data> {
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Adds pull to refresh and retry to `request`. `sendRequest` must set its `isLoading`. */
export function useManualRefresh<Data>(
  request: RequestState<Data>,
  sendRequest: () => void
): ScreenRequest<Data> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !request.isLoading) setIsRefreshing(false);

  function startRefresh(): void {
    sendRequest();
    setIsRefreshing(true);
  }

  return { ...request, isRefreshing, refresh: startRefresh };
}
