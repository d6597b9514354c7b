import { ApiMock } from './ApiMock';
import { mockAlarmRoutes } from './handlers/alarm';
import { mockAlertRoutes } from './handlers/alert';
import { mockAuthRoutes } from './handlers/auth';
import { mockMuteRoutes } from './handlers/mute';
import { mockOverviewRoutes } from './handlers/overview';
import { mockSensorRoutes } from './handlers/sensor';
import { mockSubscriptionRoutes } from './handlers/subscription';

/** An API mock whose routes answer with the fixtures. */
export function createApiMock(): ApiMock {
  const apiMock = new ApiMock();
  mockAlarmRoutes(apiMock);
  mockAlertRoutes(apiMock);
  mockAuthRoutes(apiMock);
  mockMuteRoutes(apiMock);
  mockOverviewRoutes(apiMock);
  mockSensorRoutes(apiMock);
  mockSubscriptionRoutes(apiMock);
  return apiMock;
}
