import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '~/common/constants/colors';

const BAR_HEIGHTS = [3, 6, 9, 12];
const BAR_PITCH = 4.5;
const HEIGHT = 12;

/** Each is 3 wide with corners of radius 1. On a phone, each SVG element is a native view. */
const BAR_PATHS = BAR_HEIGHTS.map(
  (height, index) =>
    `M${index * BAR_PITCH},${HEIGHT - 1}v${2 - height}q0,-1 1,-1h1q1,0 1,1v${height - 2}q0,1 -1,1h-1q-1,0 -1,-1z`
);

/** `level` is 0 to 4. */
export const SignalBars = memo(function SignalBars({ level }: { level: number }): ReactElement {
  return (
    <Svg width={BAR_PITCH * BAR_HEIGHTS.length} height={HEIGHT}>
      <Path d={BAR_PATHS.slice(0, level).join('')} fill={COLORS.textSecondary} />
      <Path d={BAR_PATHS.slice(level).join('')} fill={COLORS.borderStrong} />
    </Svg>
  );
});
