import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '~tests/support/renderApp';
import { silenceConsole } from '~tests/support/silenceConsole';

function BrokenScreen(): never {
  throw new Error('Render failed');
}

function pressRestart(): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Restart' })));
}

silenceConsole('error');

describe('ErrorBoundary', () => {
  it('offers a restart after a render error', async () => {
    const { services } = await renderWithStore(<BrokenScreen />);
    await pressRestart();
    expect(services.appLifecycle.restart).toHaveBeenCalled();
  });

  it('keeps durable data and drops the cache for the restart', async () => {
    const { services } = await renderWithStore(<BrokenScreen />);
    await services.keyValueStorage.setItems([
      ['durable:user-manager:notes', '{}'],
      ['cache:user-manager:overview:0', '{}'],
    ]);
    await pressRestart();
    const keys = await services.keyValueStorage.getAllKeys();
    expect(keys).toContain('durable:user-manager:notes');
    expect(keys).not.toContain('cache:user-manager:overview:0');
  });
});
