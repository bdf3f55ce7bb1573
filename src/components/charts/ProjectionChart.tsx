import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import type { BurnPoint } from '../../domain/burn/burnRate';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { AxisLabel } from './AxisLabel';
import { useMeasuredWidth } from './useMeasuredWidth';

const HEIGHT = 150;
/** Keeps a dot on the plot's edge inside the drawing. */
const PLOT_INSET = 7;
const DOT_RADIUS = 5;
const PCT_TICKS = [0, 50, 100];
const PCT_AXIS_WIDTH = 28;
const MARKER_LABEL_WIDTH = 40;
/** A marker this close to an edge would overlap that edge's label. */
const MIN_MARKER_LABEL_OFFSET = 84;

type TimeLabel = { at: number; label: string };

type ProjectionChartProps = {
  /** Oldest first, and not empty. */
  points: readonly BurnPoint[];
  /** The end of a dashed line from the last point. */
  projectionEnd: BurnPoint | null;
  lineColor: ColorName;
  projectionColor: ColorName;
  start: TimeLabel;
  end: TimeLabel;
  marker: TimeLabel;
  /** What a screen reader says instead of the chart. */
  summary: string;
};

/** Percent over time, from 0 to 100. */
export function ProjectionChart({
  points,
  projectionEnd,
  lineColor,
  projectionColor,
  start,
  end,
  marker,
  summary,
}: ProjectionChartProps) {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const plotRight = Math.max(0, width - PCT_AXIS_WIDTH - PLOT_INSET);
  const xScale = scaleLinear([start.at, end.at], [1, plotRight]).clamp(true);
  const yScale = scaleLinear([0, 100], [HEIGHT - PLOT_INSET, PLOT_INSET]);
  const getX = (point: BurnPoint) => xScale(point.at);
  const getY = (point: BurnPoint) => yScale(point.pct);
  const buildLine = line(getX, getY);
  const buildArea = area(getX, yScale(0), getY);
  const lastPoint = points[points.length - 1];
  const markerX = xScale(marker.at);
  const isMarkerLabelVisible =
    Math.min(markerX, plotRight - markerX) >= MIN_MARKER_LABEL_OFFSET;

  function renderDot(point: BurnPoint, color: ColorName) {
    return (
      <Circle
        cx={getX(point)}
        cy={getY(point)}
        r={DOT_RADIUS}
        fill={colors[color]}
        stroke={colors.surface}
        strokeWidth={2}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <View style={styles.plot}>
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {PCT_TICKS.map(pct => (
            <Line
              key={pct}
              x1={0}
              x2={plotRight}
              y1={yScale(pct)}
              y2={yScale(pct)}
              stroke={colors.border}
            />
          ))}
          <Line
            x1={markerX}
            x2={markerX}
            y1={yScale(0)}
            y2={yScale(100)}
            stroke={colors.border}
          />
          <Path
            d={buildArea(points) ?? ''}
            fill={colors[lineColor]}
            fillOpacity={0.12}
          />
          <Path
            d={buildLine(points) ?? ''}
            fill="none"
            stroke={colors[lineColor]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {projectionEnd && (
            <Path
              d={buildLine([lastPoint, projectionEnd]) ?? ''}
              fill="none"
              stroke={colors[projectionColor]}
              strokeWidth={2}
              strokeDasharray="3 5"
              strokeLinecap="round"
            />
          )}
          {projectionEnd && renderDot(projectionEnd, projectionColor)}
          {renderDot(lastPoint, lineColor)}
        </Svg>
        {PCT_TICKS.map(pct => (
          <View
            key={pct}
            style={[styles.pctLabel, { top: yScale(pct) - PLOT_INSET }]}
          >
            <AxisLabel>{pct}</AxisLabel>
          </View>
        ))}
      </View>
      <View style={styles.timeLabels}>
        <AxisLabel>{start.label}</AxisLabel>
        {isMarkerLabelVisible && (
          <AxisLabel
            isCentered
            style={[
              styles.markerLabel,
              { left: markerX - MARKER_LABEL_WIDTH / 2 },
            ]}
          >
            {marker.label}
          </AxisLabel>
        )}
        <AxisLabel>{end.label}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  pctLabel: { position: 'absolute', right: 0, width: PCT_AXIS_WIDTH },
  timeLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    marginRight: PCT_AXIS_WIDTH + PLOT_INSET,
  },
  markerLabel: { position: 'absolute', width: MARKER_LABEL_WIDTH },
});
