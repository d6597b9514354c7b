import type { PlainRequest } from '~/common/api/ApiClient';
import { MINUTE_MS } from '~/common/constants/time';

import type { Mute, MuteKind } from './Mute';
import { getCancelledMuteId, getCreatedMute } from './muteApi';

/** A mute as this phone knows it. Only the server can silence a closed app, or stop doing so. */
export interface LocalMute extends Mute {
  syncStatus: 'synced' | 'pending' | 'cancelPending';
}

/** A screen's clock lags by up to one tick, and a mute made since then is not "scheduled". */
const START_TOLERANCE_MS = MINUTE_MS;

/** Applies the queued requests, in order, to the server's mutes. */
export function mergeQueuedRequests(serverMutes: Mute[], requests: PlainRequest[]): LocalMute[] {
  const mutes = serverMutes.map((mute): LocalMute => ({ ...mute, syncStatus: 'synced' }));
  for (const request of requests) {
    const createdMute = getCreatedMute(request);
    if (createdMute && !mutes.some(({ id }) => id === createdMute.id)) {
      mutes.push({ ...createdMute, syncStatus: 'pending' });
    }
    const cancelledMute = mutes.find(({ id }) => id === getCancelledMuteId(request));
    if (cancelledMute) cancelledMute.syncStatus = 'cancelPending';
  }
  return mutes;
}

export function hasStarted(mute: Mute, now: number): boolean {
  return Date.parse(mute.from) <= now + START_TOLERANCE_MS;
}

/** The mutes that have not ended, the earliest start first. */
export function listCurrentMutes(mutes: LocalMute[], now: number): LocalMute[] {
  return mutes
    .filter(({ until }) => Date.parse(until) >= now)
    .sort((first, second) => Date.parse(first.from) - Date.parse(second.from));
}

/** The mutes of `kind` that cover `now`, the latest end first. */
export function listStartedMutes(mutes: LocalMute[], kind: MuteKind, now: number): LocalMute[] {
  return listCurrentMutes(mutes, now)
    .filter(mute => mute.kind === kind && hasStarted(mute, now))
    .sort((first, second) => Date.parse(second.until) - Date.parse(first.until));
}
