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

  it('is announced as disabled', () => {
    render(<Button label="Resolve" isDisabled onPress={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
  });
});
