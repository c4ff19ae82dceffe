import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {paint} from '@/components/ui/theme';

const VAN_VIEW_BOX = {width: 248, height: 124};

const BODY = 'M16 4h147q10 0 15 8l24 41 23 8q9 3 9 13v20q0 8-8 8H12q-8 0-8-8V16Q4 4 16 4z';
const WHEEL_CENTRES = [50, 186];

/** The van's shapes alone, for a larger drawing. */
export function VanShape() {
  return (
    <G strokeLinejoin="round">
      <Path d={BODY} fill={paint.white} />
      <Path d="M74 12v88M136 12v88" stroke={paint.steel} strokeWidth={1.5} />
      <Rect x={4} y={68} width={132} height={10} fill={paint.yellow} />
      <G stroke={paint.outline} strokeWidth={3}>
        <Path d={BODY} fill="none" />
        <Path d="M148 18h16q4 0 6 3l19 32h-41z" fill={paint.glass} />
        <Rect x={222} y={68} width={11} height={9} rx={2} fill={paint.yellow} strokeWidth={2.5} />
      </G>
      {WHEEL_CENTRES.map(cx => (
        <G key={cx}>
          <Circle
            cx={cx}
            cy={102}
            r={18.5}
            fill={paint.outline}
            stroke={paint.steel}
            strokeOpacity={0.35}
          />
          <Circle cx={cx} cy={102} r={7} fill={paint.mist} />
        </G>
      ))}
    </G>
  );
}

interface VanArtProps {
  label: string;
  /** SVG marks drawn over the van, in the units of `VAN_VIEW_BOX`. */
  children: ReactNode;
}

export function VanArt({label, children}: VanArtProps) {
  const {width, height} = VAN_VIEW_BOX;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{width: '100%', aspectRatio: width / height}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <VanShape />
        {children}
      </Svg>
    </View>
  );
}
