import { MINUTE_MS } from '../../clock.js';
import { OFFLINE_CHECK_ID, type OfflineCheck } from './offlineCheck.entity.js';

const GRACE_PERIOD_MS = 5 * MINUTE_MS;

/**
 * Returns the heartbeat of a run at `now`. It keeps an outage for the grace period, during which
 * sensors whose offlineAfterMin is shorter than `outageMs` have time to report.
 */
export function advanceHeartbeat(previous: OfflineCheck | null, now: Date): OfflineCheck {
  const pauseMs = now.getTime() - (previous?.lastRunAt ?? now).getTime();
  const isInGracePeriod =
    previous !== null && now.getTime() - previous.outageEndedAt.getTime() < GRACE_PERIOD_MS;
  if (isInGracePeriod && pauseMs <= previous.outageMs) return { ...previous, lastRunAt: now };
  return { id: OFFLINE_CHECK_ID, lastRunAt: now, outageMs: pauseMs, outageEndedAt: now };
}
