import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { SINGLETON_ID, type RequestSlice } from '~/common/api/createRequestSlice';
import type { RequestState } from '~/common/api/RequestState';
import { selectIsForeground, selectIsOnline } from '~/features/Connectivity/connectivitySlice';
import { REFRESH_INTERVAL_MS } from '~/features/Connectivity/repeatInForeground';
import type { RootState } from '~/store/rootReducer';

import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useManualRefresh, type ScreenRequest } from './useManualRefresh';

type StoreRequestSlice<Data> = Pick<RequestSlice<string, Data>, 'requested'> & {
  selectRequest(state: RootState, id: string): RequestState<Data>;
};

/** Loads a request slice's data, and keeps it current while the screen is visible. */
export function useRequest<Data>(
  slice: StoreRequestSlice<Data>,
  id = SINGLETON_ID
): ScreenRequest<Data> {
  const dispatch = useAppDispatch();
  const request = useAppSelector(state => slice.selectRequest(state, id));
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useAppSelector(selectIsOnline);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      // Also when offline: this reads the cache, and its failure shows "Last updated".
      dispatch(slice.requested({ id }));
      if (!isOnline) return undefined;
      const timer = setInterval(() => dispatch(slice.requested({ id })), REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [dispatch, slice, id, isForeground, isOnline])
  );

  return useManualRefresh(request, () => dispatch(slice.requested({ id })));
}
