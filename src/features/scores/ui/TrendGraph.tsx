import {TIER_FLOORS, dateInWords, tierOf} from '@vanside/contract';
import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polygon, Polyline} from 'react-native-svg';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {usePalette} from '@/components/ui/theme';
import {TIER_TONES} from '@/entities/score';
import {formatTrendSummary, type TrendWeek} from '../model/trend';
import {plotTrend, type TrendPoint} from '../model/trendPlot';

const HEIGHT = 128;
// Keeps the selected week's marker inside the SVG at either end of the axis.
const VERTICAL_PADDING = 8;

function LineSegment({points}: {points: TrendPoint[]}) {
  const color = usePalette().action;
  const linePoints = points.map(({x, y}) => `${x},${y}`).join(' ');
  const areaPoints = `${points[0]?.x},${HEIGHT} ${linePoints} ${points.at(-1)?.x},${HEIGHT}`;
  return (
    <G>
      <Polygon points={areaPoints} fill={color} fillOpacity={0.1} />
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

function formatWeekLabel({weekStart, overall}: TrendWeek) {
  const scoreText = overall === null ? 'no score' : `${overall}, ${tierOf(overall)}`;
  return `Week of ${dateInWords(weekStart)}: ${scoreText}`;
}

interface TrendGraphProps {
  weeks: TrendWeek[];
  selectedWeek: string;
  onSelectWeek: (weekStart: string) => void;
}

export function TrendGraph({weeks, selectedWeek, onSelectWeek}: TrendGraphProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const {segments, tierLines} = plotTrend(weeks, {
    width,
    height: HEIGHT,
    verticalPadding: VERTICAL_PADDING,
  });
  const selectedPoint = segments.flat().find(({weekStart}) => weekStart === selectedWeek);
  const tickIndexes = [0, Math.floor(weeks.length / 2), weeks.length - 1];
  const tickWeeks = weeks.filter((_week, index) => tickIndexes.includes(index));

  return (
    <View className="flex-row">
      <View aria-hidden className="w-6">
        {tierLines.map(({tier, y}) => (
          <View key={tier} className="absolute -mt-3 h-6 justify-center" style={{top: y}}>
            <Text
              variant="caption"
              weight="medium"
              tone={TIER_TONES[tier]}
              allowFontScaling={false}>
              {TIER_FLOORS[tier]}
            </Text>
          </View>
        ))}
      </View>
      <View
        className="flex-1 gap-1.5"
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <View accessible role="img" aria-label={formatTrendSummary(weeks)}>
          <Svg width="100%" height={HEIGHT}>
            {tierLines.map(({tier, y}) => (
              <Line
                key={tier}
                x2="100%"
                y1={y}
                y2={y}
                stroke={palette[TIER_TONES[tier]]}
                strokeOpacity={0.4}
                strokeDasharray={[3, 4]}
              />
            ))}
            {width > 0 &&
              segments.map(points => <LineSegment key={points[0]?.weekStart} points={points} />)}
            {width > 0 && selectedPoint && (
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
        </View>
        <View className="absolute w-full flex-row" style={{height: HEIGHT}}>
          {weeks.map(week => (
            <Pressable
              key={week.weekStart}
              aria-label={formatWeekLabel(week)}
              onPress={() => onSelectWeek(week.weekStart)}
              className={`flex-1 rounded-md ${week.weekStart === selectedWeek ? 'bg-action/10' : ''}`}
            />
          ))}
        </View>
        <View aria-hidden className="flex-row justify-between">
          {tickWeeks.map(({weekStart}) => (
            <Text key={weekStart} variant="caption">
              {dateInWords(weekStart)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
