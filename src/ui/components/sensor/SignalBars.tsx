import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { COLORS } from '~/common/constants/colors';

const BAR_HEIGHTS = [3, 6, 9, 12];
const BAR_WIDTH = 3;
const BAR_PITCH = 4.5;
const HEIGHT = 12;

/** `level` is 0 to 4. */
export const SignalBars = memo(function SignalBars({ level }: { level: number }): ReactElement {
  return (
    <Svg width={BAR_PITCH * BAR_HEIGHTS.length} height={HEIGHT}>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={index * BAR_PITCH}
          y={HEIGHT - height}
          width={BAR_WIDTH}
          height={height}
          rx={1}
          fill={index < level ? COLORS.textSecondary : COLORS.borderStrong}
        />
      ))}
    </Svg>
  );
});
