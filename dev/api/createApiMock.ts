import { ApiMock } from './ApiMock';
import { mockAuthRoutes } from './handlers/auth';

/** An API mock whose routes answer with the fixtures. */
export function createApiMock(): ApiMock {
  const apiMock = new ApiMock();
  mockAuthRoutes(apiMock);
  return apiMock;
}
