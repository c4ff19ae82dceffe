import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {paint, usePalette} from '@/components/ui/theme';
import {VanShape} from './VanArt';

const WIDTH = 390;
const HEIGHT = 190;
const SKYLINE = 'M0 90h34V66h70v30h166v14l30-22 30 22V96h60v94H0z';

/** A van outside the station at sunrise, drawn to sit on the brand colour. */
export function DawnScene() {
  const {brand} = usePalette();
  return (
    <View aria-hidden style={{width: '100%', aspectRatio: WIDTH / HEIGHT}}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice">
        <Circle cx={300} cy={70} r={62} fill={paint.yellow} />
        <Path d={SKYLINE} fill={brand} />
        <Path d={SKYLINE} fill={paint.black} opacity={0.16} />
        <Rect y={164} width={WIDTH} height={26} fill={paint.black} opacity={0.2} />
        <G transform="translate(72 48)">
          <VanShape />
        </G>
      </Svg>
    </View>
  );
}
