import { minBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/core/useFormatter';
import { buildAxisTicks, createScale } from './chartScale';

const PLOT_HEIGHT = 160;
const PLOT_INSET = 8;
const AXIS_WIDTH = 56;
const TICK_LABEL_HEIGHT = 14;
const MAX_MARKER_COUNT = 30;

interface ChartPoint {
  date: string;
  value: number;
}

interface LineChartProps {
  /** Read by screen readers, with the first and last points. */
  title: string;
  /** Oldest first. */
  points: ChartPoint[];
  formatValue(value: number): string;
  /** Drawn as a dashed line. */
  target?: { value: number; label: string };
}

interface PlotProps extends Omit<LineChartProps, 'title'> {
  selectedPoint: ChartPoint;
  onSelect(index: number): void;
}

function Plot({ points, formatValue, target, selectedPoint, onSelect }: PlotProps): ReactNode {
  const [width, setWidth] = useState(0);
  const ticks = buildAxisTicks([...points, ...(target ? [target] : [])].map(({ value }) => value));
  const times = points.map(({ date }) => Date.parse(date));
  const scaleTime = createScale(times, AXIS_WIDTH + PLOT_INSET, width - PLOT_INSET);
  const baseline = PLOT_HEIGHT - PLOT_INSET;
  const getY = createScale(ticks, baseline, PLOT_INSET);
  const getX = ({ date }: ChartPoint): number => scaleTime(Date.parse(date));
  const line = points.map((point) => `${getX(point)},${getY(point.value)}`).join(' ');
  const [startX, endX] = [Math.min(...times), Math.max(...times)].map(scaleTime);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const point = minBy(points, (candidate) => Math.abs(getX(candidate) - nativeEvent.locationX));
    if (point) onSelect(points.indexOf(point));
  }

  function renderLevel(value: number, color: string, dashes?: string): ReactNode {
    const position = { x1: AXIS_WIDTH, x2: width, y1: getY(value), y2: getY(value) };
    return <Line key={value} {...position} stroke={color} strokeDasharray={dashes} />;
  }

  function renderMarker(point: ChartPoint, index: number): ReactNode {
    const isSelected = point === selectedPoint;
    if (!isSelected && points.length > MAX_MARKER_COUNT) return null;
    return (
      <Circle
        key={index}
        cx={getX(point)}
        cy={getY(point.value)}
        r={isSelected ? 5 : 2}
        fill={isSelected ? colors.white : colors.brand}
        stroke={colors.brand}
        strokeWidth={isSelected ? 3 : 2}
      />
    );
  }

  return (
    <View
      style={{ height: PLOT_HEIGHT, pointerEvents: 'box-only' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT}>
          <Polygon
            points={`${startX},${baseline} ${line} ${endX},${baseline}`}
            fill={colors.brandTint}
          />
          {ticks.map((tick) => renderLevel(tick, colors.line))}
          {target && renderLevel(target.value, colors.success, '6 4')}
          <Polyline
            points={line}
            fill="none"
            stroke={colors.brand}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.map(renderMarker)}
        </Svg>
      )}
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="tab"
          color="muted"
          allowFontScaling={false}
          className="absolute"
          style={{ top: getY(tick) - TICK_LABEL_HEIGHT / 2 }}>
          {formatValue(tick)}
        </Text>
      ))}
    </View>
  );
}

/** Plots values, in their displayed unit, over dates. Touching the plot reads out a point. */
export function LineChart({ title, ...plotProps }: LineChartProps): ReactNode {
  const { formatDate } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { points, formatValue, target } = plotProps;
  const [firstPoint, lastPoint] = [points.at(0), points.at(-1)];
  if (!firstPoint || !lastPoint) return null;

  const selectedPoint = points.at(selectedIndex) ?? lastPoint;
  const endPoints = firstPoint.date === lastPoint.date ? [lastPoint] : [firstPoint, lastPoint];
  const summary = endPoints.map(({ date, value }) => `${formatDate(date)} ${formatValue(value)}`);

  return (
    <View accessible role="img" aria-label={`${title}: ${summary.join(', ')}`} className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="greeting">{formatValue(selectedPoint.value)}</Text>
        <Text variant="label" color="muted" className="grow">
          {formatDate(selectedPoint.date)}
        </Text>
        {target && (
          <Text variant="captionStrong" color="success">
            {target.label}
          </Text>
        )}
      </View>
      <Plot {...plotProps} selectedPoint={selectedPoint} onSelect={setSelectedIndex} />
      <View
        className={`flex-row ${endPoints.length > 1 ? 'justify-between' : 'justify-center'}`}
        style={{ paddingLeft: AXIS_WIDTH }}>
        {endPoints.map(({ date }) => (
          <Text key={date} variant="caption" color="muted">
            {formatDate(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}
