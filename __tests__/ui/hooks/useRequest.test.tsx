import { act } from '@testing-library/react-native';

import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import { MINUTE_MS } from '~/common/constants/time';
import { overviewSlice } from '~/features/Overview/overviewSlice';
import { useRequest } from '~/ui/hooks/useRequest';
import { mockOverviewRoutes } from '~dev/api/handlers/overview';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';
import { renderWithStore } from '~tests/support/renderApp';

function OverviewConsumer(): null {
  useRequest(overviewSlice);
  return null;
}

async function countRequestsAfterTwoMinutes(services: TestServices): Promise<number> {
  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
  return services.apiMock.getRequests('get', '/overview').length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useRequest', () => {
  it('loads at once and then every 60 s', async () => {
    const { services } = await renderWithStore(<OverviewConsumer />);
    expect(await countRequestsAfterTwoMinutes(services)).toBe(3);
  });

  it('does not load in the background', async () => {
    const { services } = await renderWithStore(<OverviewConsumer />);
    act(() => services.appLifecycle.setValue(false));
    expect(await countRequestsAfterTwoMinutes(services)).toBe(1);
  });

  it('loads on reconnect without waiting for a pending request', async () => {
    const services = createTestServices();
    services.apiMock.fail('get', '/overview', 'pending');
    const { store } = await renderWithStore(<OverviewConsumer />, { services });
    mockOverviewRoutes(services.apiMock);
    await act(async () => services.networkStatus.setValue(false));
    await act(async () => services.networkStatus.setValue(true));
    expect(overviewSlice.selectRequest(store.getState(), SINGLETON_ID).data).toHaveLength(2);
  });
});
