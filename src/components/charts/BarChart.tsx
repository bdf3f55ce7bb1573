import { scaleBand, scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../theme/ThemeContext';
import { AxisLabel } from './AxisLabel';
import { useMeasuredWidth } from './useMeasuredWidth';

const BAR_RADIUS = 5;
/** A value of zero keeps this height, so that its slot stays visible. */
const MIN_BAR_HEIGHT = 3;
const MUTED_BAR_OPACITY = 0.25;

type BarChartProps = {
  values: readonly number[];
  /** The bar that is drawn in the accent color. */
  highlightedIndex?: number;
  startLabel: string;
  endLabel: string;
  /** What a screen reader says instead of the chart. */
  summary: string;
  height?: number;
};

export function BarChart({
  values,
  highlightedIndex,
  startLabel,
  endLabel,
  summary,
  height = 56,
}: BarChartProps) {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const xScale = scaleBand(values.keys(), [0, width]).paddingInner(0.2);
  const heightScale = scaleLinear(
    [0, Math.max(0, ...values) || 1],
    [MIN_BAR_HEIGHT, height],
  );
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View onLayout={onLayout} style={{ height }}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {values.map((value, index) => {
            const barHeight = heightScale(value);
            const isHighlighted = index === highlightedIndex;
            return (
              <Rect
                key={index}
                x={xScale(index)}
                y={height - barHeight}
                width={xScale.bandwidth()}
                height={barHeight}
                rx={Math.min(BAR_RADIUS, barHeight / 2)}
                fill={isHighlighted ? colors.accent : colors.textMuted}
                fillOpacity={isHighlighted ? 1 : MUTED_BAR_OPACITY}
              />
            );
          })}
        </Svg>
      </View>
      <View style={styles.labels}>
        <AxisLabel>{startLabel}</AxisLabel>
        <AxisLabel>{endLabel}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});
