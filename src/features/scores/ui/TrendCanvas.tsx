import {useId} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';
import {usePalette} from '@/components/ui/theme';
import {TIER_TONES} from '@/entities/score';
import type {TrendPlot, TrendPoint} from '../model/trendPlot';

interface LineSegmentProps {
  points: TrendPoint[];
  baselineY: number;
  areaFill: string;
}

function LineSegment({points, baselineY, areaFill}: LineSegmentProps) {
  const color = usePalette().action;
  const linePoints = points.map(({x, y}) => `${x},${y}`).join(' ');
  const areaPoints = `${points[0]?.x},${baselineY} ${linePoints} ${points.at(-1)?.x},${baselineY}`;
  return (
    <G>
      <Polygon points={areaPoints} fill={areaFill} />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({weekStart, x, y}) => (
        <Circle key={weekStart} cx={x} cy={y} r={3.25} fill={color} />
      ))}
    </G>
  );
}

interface TrendCanvasProps {
  plot: TrendPlot;
  width: number;
  height: number;
  selectedPoint: TrendPoint | undefined;
}

export function TrendCanvas({plot, width, height, selectedPoint}: TrendCanvasProps) {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.action} stopOpacity={0.22} />
          <Stop offset="1" stopColor={palette.action} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {plot.tierLines.map(({tier, y}) => (
        <Line
          key={tier}
          x2={width}
          y1={y}
          y2={y}
          stroke={palette[TIER_TONES[tier]]}
          strokeOpacity={0.4}
          strokeDasharray={[3, 4]}
        />
      ))}
      {plot.segments.map(points => (
        <LineSegment
          key={points[0]?.weekStart}
          points={points}
          baselineY={height}
          areaFill={`url(#${gradientId})`}
        />
      ))}
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={6}
          fill={palette.highlight}
          stroke={palette.action}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
