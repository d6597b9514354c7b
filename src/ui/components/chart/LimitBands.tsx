import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { COLORS, TINTS } from '~/common/constants/colors';
import type { LimitSpan } from '~/features/History/limits';

import { CHART_HEIGHT, CHART_PADDING, PLOT_BOTTOM, type ChartLayout } from './ChartLayout';

interface LimitBandsProps {
  layout: ChartLayout;
  /** Defined here as the area beyond the limits. */
  breachClipId: string;
}

function getBreachPath({ getX, getY }: ChartLayout, { from, to, min, max }: LimitSpan): string {
  const drawBox = (top: number, bottom: number): string =>
    `M${getX(from)},${top}H${getX(to)}V${bottom}H${getX(from)}Z`;
  return [max !== null && drawBox(0, getY(max)), min !== null && drawBox(getY(min), CHART_HEIGHT)]
    .filter(Boolean)
    .join('');
}

/** The permitted band and its dashed edges, which step where the limits changed. */
export function LimitBands({ layout, breachClipId }: LimitBandsProps): ReactElement {
  const { series, getX, getY } = layout;
  const spans = series.limitSpans.filter(({ min, max }) => min !== null || max !== null);

  return (
    <G>
      <Defs>
        <ClipPath id={breachClipId}>
          <Path d={spans.map(span => getBreachPath(layout, span)).join('')} />
        </ClipPath>
      </Defs>
      {spans.map(({ from, to, min, max }) => {
        const top = max === null ? CHART_PADDING.top : getY(max);
        const bottom = min === null ? PLOT_BOTTOM : getY(min);
        return (
          <G key={from}>
            <Rect
              x={getX(from)}
              y={top}
              width={getX(to) - getX(from)}
              height={bottom - top}
              fill={TINTS.accent}
            />
            {[min, max]
              .filter(limit => limit !== null)
              .map(limit => (
                <Line
                  key={limit}
                  x1={getX(from)}
                  x2={getX(to)}
                  y1={getY(limit)}
                  y2={getY(limit)}
                  stroke={COLORS.danger}
                  strokeOpacity={0.8}
                  strokeDasharray="4 4"
                />
              ))}
          </G>
        );
      })}
    </G>
  );
}
