import type { ApiClient, ApiSchema } from '~/common/api/ApiClient';

export function registerDevice(
  api: ApiClient,
  body: ApiSchema<'DeviceRegistration'>
): Promise<undefined> {
  return api.post('/devices', { body });
}

export function requestTestAlarm(api: ApiClient, deviceToken: string): Promise<undefined> {
  return api.post('/devices/test-alarm', { body: { deviceToken } });
}

export function reportAlarmOpened(
  api: ApiClient,
  alertId: string,
  deviceToken: string
): Promise<undefined> {
  return api.post('/alerts/{id}/opened', { path: { id: alertId }, body: { deviceToken } });
}
