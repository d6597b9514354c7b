import { act } from '@testing-library/react-native';

import { responseSubmitted } from '~/features/Alert/alertResponseSlice';
import { pressByRole } from '~tests/support/pressByRole';
import { renderWithStore } from '~tests/support/renderApp';
import { silenceConsole } from '~tests/support/silenceConsole';

function BrokenScreen(): never {
  throw new Error('Render failed');
}

beforeEach(() => silenceConsole('error'));

describe('ErrorBoundary', () => {
  it('offers a restart after a render error', async () => {
    const { services } = await renderWithStore(<BrokenScreen />);
    await pressByRole('button', 'Restart');
    expect(services.appLifecycle.restart).toHaveBeenCalled();
  });

  it('keeps durable data for the restart', async () => {
    const { services } = await renderWithStore(<BrokenScreen />);
    await services.keyValueStorage.setItem('durable:user-manager:notes', '{}');
    await pressByRole('button', 'Restart');
    expect(await services.keyValueStorage.getItem('durable:user-manager:notes')).toBe('{}');
  });

  it('continues to send the offline queue', async () => {
    const { services, store } = await renderWithStore(<BrokenScreen />);
    await act(async () => {
      store.dispatch(responseSubmitted({ kind: 'acknowledge', alertId: 'alert-critical' }));
    });
    expect(services.apiMock.getRequests('post', '/alerts/{id}/acknowledge')).toHaveLength(1);
  });

  it('drops the cache for the restart', async () => {
    const { services } = await renderWithStore(<BrokenScreen />);
    await services.keyValueStorage.setItem('cache:user-manager:overview:0', '{}');
    await pressByRole('button', 'Restart');
    expect(await services.keyValueStorage.getItem('cache:user-manager:overview:0')).toBeNull();
  });
});
