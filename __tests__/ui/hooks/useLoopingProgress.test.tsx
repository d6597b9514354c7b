import { renderHook } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { useLoopingProgress } from '~/ui/hooks/useLoopingProgress';
import { ReducedMotionContext } from '~/ui/hooks/useReducedMotion';

afterEach(() => jest.restoreAllMocks());

describe('useLoopingProgress', () => {
  it.each([
    [1, false],
    [0, true],
  ])('starts %i loops when isMotionReduced is %s', (expectedCount, isMotionReduced) => {
    const start = jest.fn();
    jest.spyOn(Animated, 'loop').mockReturnValue({ start, stop: jest.fn(), reset: jest.fn() });
    renderHook(() => useLoopingProgress(1000), {
      wrapper: ({ children }) => (
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      ),
    });
    expect(start).toHaveBeenCalledTimes(expectedCount);
  });
});
