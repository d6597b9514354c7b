import type { ApiMock } from '../ApiMock';

export function mockAlarmRoutes(apiMock: ApiMock): void {
  apiMock.on('post', '/devices', () => {});
  apiMock.on('post', '/devices/test-alarm', () => {});
  apiMock.on('post', '/alerts/{id}/opened', () => {});
}
