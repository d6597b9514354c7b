import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

/** Victory supplies both props. */
interface ChartPathProps {
  d?: string;
  style?: PathProps;
}

/**
 * The `pathComponent` of Victory's primitives. victory-native's own passes accessibility props that
 * react-native-svg does not support.
 */
export function ChartPath({ d, style = {} }: ChartPathProps): ReactElement {
  const { fill, stroke, strokeWidth } = style;
  return (
    <Path
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
