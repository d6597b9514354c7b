import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressByRole } from '~tests/support/pressByRole';
import { renderApp } from '~tests/support/renderApp';

describe('RootNavigator', () => {
  it('keeps the layout of a covered list when motion is reduced', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
    await renderApp();

    await pressByRole('button', 'Overview');

    const coveredCard = screen.getByText('Door side', { includeHiddenElements: true });
    for (let element = coveredCard.parent; element; element = element.parent) {
      if (typeof element.type === 'string') expect(element).not.toHaveStyle({ display: 'none' });
    }
  });
});
