import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { appLifecycle } from '~/common/services/native/appLifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const addEventListener = jest.mocked(AppState.addEventListener);

describe('appLifecycle', () => {
  it('reports the state at subscription', () => {
    const listener = jest.fn();
    AppState.currentState = 'background';
    appLifecycle.subscribe(listener);
    expect(listener).toHaveBeenCalledWith(false);
  });

  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('reports %s as isForeground %s', (status, isForeground) => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    listener.mockClear();
    addEventListener.mock.lastCall?.[1](status);
    expect(listener).toHaveBeenCalledWith(isForeground);
  });

  it('removes its listener on unsubscribe', () => {
    const remove = jest.fn();
    addEventListener.mockReturnValueOnce({ remove });
    appLifecycle.subscribe(jest.fn())();
    expect(remove).toHaveBeenCalled();
  });

  it('restarts by reloading the bundle', async () => {
    await appLifecycle.restart();
    expect(reloadAppAsync).toHaveBeenCalled();
  });
});
