import { screen } from '@testing-library/react-native';

import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

describe('TabNavigator', () => {
  it('opens on the Dashboard', async () => {
    await renderApp();
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  it('selects the pressed tab', async () => {
    await renderApp();
    await pressByRole('tab', 'Settings');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it.each([
    ['operator', 0],
    ['manager', 1],
    ['owner', 1],
  ] as const)('gives the role %s %d Subscriptions tab', async (role, tabCount) => {
    await renderApp({ role });
    expect(screen.queryAllByRole('tab', { name: 'Subscriptions' })).toHaveLength(tabCount);
  });
});
