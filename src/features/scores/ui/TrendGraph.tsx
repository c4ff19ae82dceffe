import {TIER_FLOORS, dateInWords, tierOf} from '@vanside/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {TIER_TONES} from '@/entities/score';
import {formatTrendSummary, type TrendWeek} from '../model/trend';
import {plotTrend, type TrendPoint} from '../model/trendPlot';
import {TrendCanvas} from './TrendCanvas';

const HEIGHT = 136;
// paddingTop fits the value label above a score of 100.
const PADDING = {paddingTop: 30, paddingBottom: 8};

function formatWeekLabel({weekStart, overall}: TrendWeek) {
  const scoreText = overall === null ? 'no score' : `${overall}, ${tierOf(overall)}`;
  return `Week of ${dateInWords(weekStart)}: ${scoreText}`;
}

function ValueLabel({point: {x, y, overall}}: {point: TrendPoint}) {
  return (
    <View
      className="absolute -ml-4 h-5 w-8 items-center justify-center rounded-full bg-action"
      style={{left: x, top: y - PADDING.paddingTop}}>
      <Text variant="caption" weight="bold" tone="onAction" allowFontScaling={false}>
        {overall}
      </Text>
    </View>
  );
}

interface TrendGraphProps {
  weeks: TrendWeek[];
  selectedWeek: string;
  onSelectWeek: (weekStart: string) => void;
}

export function TrendGraph({weeks, selectedWeek, onSelectWeek}: TrendGraphProps) {
  const [width, setWidth] = useState(0);
  const plot = plotTrend(weeks, {width, height: HEIGHT, ...PADDING});
  const selectedPoint = plot.segments.flat().find(({weekStart}) => weekStart === selectedWeek);
  const tickIndexes = [0, Math.floor(weeks.length / 2), weeks.length - 1];
  const tickWeeks = weeks.filter((_week, index) => tickIndexes.includes(index));

  return (
    <View className="flex-row">
      <View aria-hidden className="w-6">
        {plot.tierLines.map(({tier, y}) => (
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
        className="flex-1 gap-1"
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <View accessible role="img" aria-label={formatTrendSummary(weeks)}>
          <TrendCanvas plot={plot} width={width} height={HEIGHT} selectedPoint={selectedPoint} />
          {selectedPoint && width > 0 && <ValueLabel point={selectedPoint} />}
        </View>
        <View className="absolute w-full flex-row" style={{height: HEIGHT}}>
          {weeks.map(week => {
            const isSelectedGap = week.weekStart === selectedWeek && week.overall === null;
            return (
              <Pressable
                key={week.weekStart}
                aria-label={formatWeekLabel(week)}
                onPress={() => onSelectWeek(week.weekStart)}
                className={`flex-1 rounded-md ${isSelectedGap ? 'mt-4 border border-dashed border-action' : ''}`}
              />
            );
          })}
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
