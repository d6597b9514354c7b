import type { ApiSchema } from '~/common/api/ApiClient';

import { coversTime, getMuteKind } from './Mute';
import { selectMuteRequest } from './muteSlice';

/** Whether a mute on this phone covers an alert at `time`, in epoch milliseconds. */
export function selectIsAlertMuted(
  state: Parameters<typeof selectMuteRequest>[0],
  severity: ApiSchema<'AlertSeverity'>,
  time: number
): boolean {
  return (selectMuteRequest(state).data ?? []).some(
    mute => mute.kind === getMuteKind(severity) && coversTime(mute, time)
  );
}
