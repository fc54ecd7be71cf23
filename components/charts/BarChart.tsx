import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';

const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 28;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
const VALUE_LABEL_HEIGHT = 20;

export interface Bar {
  label: string;
  value: number;
  /** Shown above the bar; keep it to about five characters. */
  valueLabel: string;
}

interface BarChartProps {
  title: string;
  bars: Bar[];
  /** Fills the plot when every value is zero. */
  emptyMessage?: string;
  /** The value of a full-height bar. Defaults to the largest value. */
  maxValue?: number;
}

/** A chart of up to about eight bars. `title` and every value are read by screen readers. */
export function BarChart({
  title,
  bars,
  emptyMessage,
  maxValue = Math.max(...bars.map((bar) => bar.value)),
}: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.6);
  const summary = bars.map((bar) => `${bar.label} ${bar.valueLabel}`).join(', ');

  function getBarHeight({ value }: Bar): number {
    return value > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT) : MIN_BAR_HEIGHT;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${summary}`}
      style={{ paddingTop: VALUE_LABEL_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {bars.map((bar, index) => (
          <Rect
            key={index}
            x={(index + 0.5) * columnWidth - barWidth / 2}
            y={PLOT_HEIGHT - getBarHeight(bar)}
            width={barWidth}
            height={getBarHeight(bar)}
            rx={Math.min(BAR_RADIUS, getBarHeight(bar) / 2)}
            fill={bar.value > 0 ? colors.brand : colors.line}
          />
        ))}
      </Svg>
      {emptyMessage && bars.every((bar) => bar.value === 0) ? (
        <View className="absolute inset-0 justify-center px-6 pb-8">
          <Text variant="label" color="muted" className="text-center">
            {emptyMessage}
          </Text>
        </View>
      ) : null}
      <View className="flex-row">
        {bars.map((bar, index) => (
          <View key={index} className="flex-1 items-center pt-2">
            {bar.value !== 0 && (
              <Text
                variant="tab"
                numberOfLines={1}
                allowFontScaling={false}
                className="absolute"
                style={{ top: -getBarHeight(bar) - VALUE_LABEL_HEIGHT + 2 }}>
                {bar.valueLabel}
              </Text>
            )}
            <Text variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
              {bar.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
