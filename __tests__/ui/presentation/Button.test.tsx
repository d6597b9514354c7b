import { render, screen } from '@testing-library/react-native';

import { Button } from '~/ui/presentation/Button';
import { pressByRole } from '~tests/support/pressByRole';

describe('Button', () => {
  it('ignores a press while it shows progress', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" isLoading onPress={onPress} />);
    await pressByRole('button', 'Save');
    expect(onPress).not.toHaveBeenCalled();
  });

  it('says why it is disabled', () => {
    render(<Button label="Resolve" disabledReason="Still too warm" onPress={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
    expect(screen.getByText('Still too warm')).toBeOnTheScreen();
  });
});
