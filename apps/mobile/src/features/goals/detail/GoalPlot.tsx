import type { ChartPoint, CumulativeChart } from '@longarc/core/goals/chart';
import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { useLifeAreaColor, useTheme } from '@/components/theme/ThemeProvider';

export const PLOT_HEIGHT = 138;

/** Room for the top gridline's label. */
const TOP_INSET = 20;

/** Room for a marker that lies on an edge. */
const MARKER_INSET = 7;

/** Converts a chart's `y`, 0 to 1, to points from the top of the plot. */
export function getPlotY(y: number): number {
  return TOP_INSET + (1 - y) * (PLOT_HEIGHT - TOP_INSET - MARKER_INSET);
}

interface GoalPlotProps {
  chart: CumulativeChart;
  width: number;
  /** A life area's colour name. */
  color: string | null;
}

export function GoalPlot({ chart, width, color }: GoalPlotProps) {
  const { colors } = useTheme();
  const tint = useLifeAreaColor(color);
  const gradientId = useId();
  const { points, currentPoint, forecastPoint, targetY } = chart;
  const getPlotX = (x: number) => MARKER_INSET + x * (width - 2 * MARKER_INSET);
  const getCenter = ({ x, y }: ChartPoint) => ({ cx: getPlotX(x), cy: getPlotY(y) });
  const formatPoints = (vertices: ChartPoint[]) =>
    vertices.map(({ x, y }) => `${getPlotX(x)},${getPlotY(y)}`).join(' ');

  return (
    <Svg width={width} height={PLOT_HEIGHT} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={tint} stopOpacity={0.28} />
          <Stop offset="1" stopColor={tint} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[0, targetY / 2, targetY].map((y) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={getPlotY(y)}
          y2={getPlotY(y)}
          stroke={colors.separator}
        />
      ))}
      <Polygon
        points={formatPoints([...points, { x: currentPoint.x, y: 0 }])}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={formatPoints(points)}
        fill="none"
        stroke={tint}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {forecastPoint && (
        <>
          <Polyline
            points={formatPoints([currentPoint, forecastPoint])}
            fill="none"
            stroke={tint}
            strokeWidth={2}
            strokeDasharray={[2, 6]}
            strokeLinecap="round"
          />
          <Circle
            {...getCenter(forecastPoint)}
            r={4}
            fill={colors.surface}
            stroke={tint}
            strokeWidth={2}
          />
        </>
      )}
      <Circle
        {...getCenter(currentPoint)}
        r={6}
        fill={colors.highlight}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
}
