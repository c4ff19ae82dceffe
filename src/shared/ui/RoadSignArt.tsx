import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {Icon} from '@/components/ui/icon';
import {paint, usePalette, type Tone} from '@/components/ui/theme';
import {VanShape} from './VanArt';

export type SignTone = Exclude<Tone, 'neutral'>;

/** The van pulled up at a road sign that shows `icon`. */
export function RoadSignArt({icon, tone}: {icon: LucideIcon; tone: SignTone}) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={208} height={116}>
        <Path d="M14 112a90 90 0 0 1 180 0z" fill={palette[`${tone}Tint`]} />
        <Circle cx={50} cy={40} r={13} fill={paint.yellow} />
        <Path d="M2 113h204" stroke={palette.line} strokeWidth={4} strokeLinecap="round" />
        <Path d="M164 54v57" stroke={palette.muted} strokeWidth={3} />
        <Rect
          x={139}
          y={6}
          width={50}
          height={50}
          rx={13}
          fill={palette.card}
          stroke={palette[tone]}
          strokeWidth={2.5}
        />
        <G transform="translate(26 56) scale(0.46)">
          <VanShape />
        </G>
      </Svg>
      <View className="absolute left-[151px] top-[18px]">
        <Icon as={icon} size={26} tone={tone} />
      </View>
    </View>
  );
}
