import { createSelector } from '@reduxjs/toolkit';

import type { ApiSchema } from '~/common/api/ApiClient';
import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import type { RequestState } from '~/common/api/RequestState';

import { selectPendingRequests } from '../OfflineQueue/offlineQueueSlice';
import { mergeQueuedRequests, type LocalMute } from './localMutes';
import { coversTime, getMuteKind, type Mute } from './Mute';
import { serverMutesSlice } from './muteSlice';

export function selectServerMutes(
  state: Parameters<typeof serverMutesSlice.selectRequest>[0]
): RequestState<Mute[]> {
  return serverMutesSlice.selectRequest(state, SINGLETON_ID);
}

export const selectLocalMutes = createSelector(
  [selectServerMutes, selectPendingRequests],
  ({ data }, queuedRequests) =>
    mergeQueuedRequests(
      data ?? [],
      queuedRequests.map(({ request }) => request)
    )
);

/** The mutes on this phone that cover an alert at `time`, in epoch milliseconds. */
export function selectCoveringMutes(
  state: Parameters<typeof selectLocalMutes>[0],
  severity: ApiSchema<'AlertSeverity'>,
  time: number
): LocalMute[] {
  return selectLocalMutes(state).filter(
    mute =>
      mute.kind === getMuteKind(severity) &&
      mute.syncStatus !== 'cancelPending' &&
      coversTime(mute, time)
  );
}

export function selectIsAlertMuted(...args: Parameters<typeof selectCoveringMutes>): boolean {
  return selectCoveringMutes(...args).length > 0;
}
