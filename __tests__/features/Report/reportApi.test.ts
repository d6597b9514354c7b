import { createApiMock } from '~dev/api/createApiMock';
import { createAlert } from '~dev/api/fixtures/alerts';
import { createPeriod } from '~dev/api/fixtures/reports';
import { mockAlertRoutes } from '~dev/api/handlers/alert';
import { createPublicApiClient } from '~/common/api/createApiClient';
import { fetchPeriodAlerts } from '~/features/Report/reportApi';

it('fetches every page of alerts, and returns them oldest first', async () => {
  const apiMock = createApiMock();
  const newestFirst = Array.from({ length: 1001 }, (_, index) => createAlert({ id: `${index}` }));
  mockAlertRoutes(apiMock, newestFirst);
  const api = createPublicApiClient(apiMock.transport);

  const alerts = await fetchPeriodAlerts(api, 'sensor-1', createPeriod(1));

  expect(alerts.map(({ id }) => id)).toEqual(newestFirst.map(({ id }) => id).reverse());
});
