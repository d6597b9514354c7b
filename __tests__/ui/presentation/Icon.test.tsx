import { render, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import { Dimensions } from 'react-native';

import { Icon } from '~/ui/presentation/Icon';

describe('Icon', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [1, 20],
    [1.2, 24],
    [3, 28],
  ])('at font scale %d is %d points wide, up to its maximum scale', (fontScale, width) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ ...Dimensions.get('window'), fontScale });
    render(<Icon icon={Bell} />);
    expect(screen.UNSAFE_getByType(Bell).props.size).toBe(width);
  });
});
