import { ApiMock } from './ApiMock';
import { mockAlarmRoutes } from './handlers/alarm';
import { mockAuthRoutes } from './handlers/auth';
import { mockMuteRoutes } from './handlers/mute';

/** An API mock whose routes answer with the fixtures. */
export function createApiMock(): ApiMock {
  const apiMock = new ApiMock();
  mockAlarmRoutes(apiMock);
  mockAuthRoutes(apiMock);
  mockMuteRoutes(apiMock);
  return apiMock;
}
