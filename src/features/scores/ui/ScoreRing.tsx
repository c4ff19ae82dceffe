import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '@/components/ui/text';
import {usePalette} from '@/components/ui/theme';

const SIZE = 108;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const circleProps = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none'};

export function ScoreRing({overall}: {overall: number | undefined}) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={overall === undefined ? 'No score' : `Score ${overall} out of 100`}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circleProps} stroke={palette.line} />
        {!!overall && (
          <Circle
            {...circleProps}
            stroke={palette.action}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * overall) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant="display"
          tone={overall === undefined ? 'muted' : 'ink'}
          allowFontScaling={false}>
          {overall ?? '–'}
        </Text>
      </View>
    </View>
  );
}
