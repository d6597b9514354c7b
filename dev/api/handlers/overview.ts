import type { ApiMock } from '../ApiMock';
import { OVERVIEW_CUSTOMERS } from '../fixtures/overview';

export function mockOverviewRoutes(apiMock: ApiMock): void {
  apiMock.on('get', '/overview', () => ({ items: OVERVIEW_CUSTOMERS }));
}
