import { curveMonotoneX, line } from 'd3-shape';
import { memo, useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Path, Rect } from 'react-native-svg';

import { COLORS, TINTS } from '~/common/constants/colors';
import { createScale } from '~/features/History/chartAxes';
import type { ChartPoint } from '~/features/History/chartSeries';
import type { SensorState, SensorStatus } from '~/features/Sensor/Sensor';
import { buildSparklineSeries } from '~/features/Sensor/sparkline';
import { selectSparkline, sparklineHidden, sparklineShown } from '~/features/Sensor/sparklineSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';

const WIDTH = 152;
const HEIGHT = 44;
const DOT_RADIUS = 3.5;
const PLOT_WIDTH = WIDTH - DOT_RADIUS;

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface SparklineProps {
  sensor: SensorStatus;
  state: SensorState;
}

/** The last 24 h over the permitted band. Mounting it is what requests the data. */
export const Sparkline = memo(function Sparkline({ sensor, state }: SparklineProps): ReactElement {
  const { sensorId, tempMin, tempMax } = sensor;
  const dispatch = useAppDispatch();
  const clipId = useId();
  const sparkline = useAppSelector(root => selectSparkline(root, sensorId));

  useEffect(() => {
    dispatch(sparklineShown(sensorId));
    return () => {
      dispatch(sparklineHidden(sensorId));
    };
  }, [dispatch, sensorId]);

  const { period, segments } = sparkline
    ? buildSparklineSeries(sparkline, sensor)
    : { period: { from: 0, to: 0 }, segments: [] };
  const points = segments.flat();
  const values = [tempMin, tempMax, ...points.map(point => point.value)];
  const getX = createScale([period.from, period.to], [0, PLOT_WIDTH]);
  const getY = createScale(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - DOT_RADIUS, DOT_RADIUS]
  );
  const drawLine = line<ChartPoint>(
    point => getX(point.time),
    point => getY(point.value)
  ).curve(curveMonotoneX);
  const path = segments.map(segment => drawLine(segment)).join('');
  const newest = points.at(-1);
  const isOffline = state === 'offline';
  const hasBreach = values.some(value => value < tempMin || value > tempMax);

  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          y={getY(tempMax)}
          width={PLOT_WIDTH}
          height={getY(tempMin) - getY(tempMax)}
          rx={3}
          fill={isOffline ? TINTS.offline : TINTS.accent}
        />
        <Path
          d={path}
          stroke={isOffline ? COLORS.offline : COLORS.accent}
          strokeWidth={1.75}
          {...LINE_PROPS}
        />
        {hasBreach && (
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Path
                  d={`M0,0H${WIDTH}V${getY(tempMax)}H0ZM0,${getY(tempMin)}H${WIDTH}V${HEIGHT}H0Z`}
                />
              </ClipPath>
            </Defs>
            <Path
              d={path}
              clipPath={`url(#${clipId})`}
              stroke={COLORS.danger}
              strokeWidth={2.25}
              {...LINE_PROPS}
            />
          </>
        )}
        {newest && !isOffline && (
          <Circle
            cx={getX(newest.time)}
            cy={getY(newest.value)}
            r={DOT_RADIUS}
            fill={COLORS[state]}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { flexShrink: 1, width: WIDTH, height: HEIGHT } });
