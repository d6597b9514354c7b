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

  it('keeps durable data and drops the cache for the restart', async () => {
    const { services } = await renderWithStore(<BrokenScreen />);
    await services.keyValueStorage.setItems([
      ['durable:user-manager:notes', '{}'],
      ['cache:user-manager:overview:0', '{}'],
    ]);
    await pressByRole('button', 'Restart');
    const keys = await services.keyValueStorage.getAllKeys();
    expect(keys).toContain('durable:user-manager:notes');
    expect(keys).not.toContain('cache:user-manager:overview:0');
  });
});
