import type {BagDrawing} from '@vanside/contract';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {paint} from '@/components/ui/theme';
import {palettes} from '@/components/ui/theme/tokens';

/** Each drawing's outlined shapes, back to front, on a 64 × 64 tile. */
const SHAPES: Record<BagDrawing, {d: string; fill?: string}[]> = {
  tote: [
    {d: 'M10 24l9-9h35v28l-8 9H10z', fill: paint.yellow},
    {d: 'M10 24h36v28m0-28l8-9M21 32v6h14v-6M21 19.5h23'},
  ],
  open: [
    {d: 'M23 21v-3a9 9 0 0 1 18 0v3'},
    {d: 'M7 21h50l-6 34H13z', fill: paint.aqua},
    {d: 'M23 21v34m18-34v34'},
  ],
  cooler: [
    {d: 'M24 20v-9h16v9'},
    {d: 'M17 20h30q6 0 6 6v22q0 6-6 6H17q-6 0-6-6V26q0-6 6-6z', fill: paint.sky},
    {d: 'M11 29h42M32 35v13m-5.5-9.75l11 6.5m0-6.5l-11 6.5'},
  ],
  sack: [
    {d: 'M26 20l-5-10q5 3 11-1q6 4 11 1l-5 10z', fill: paint.white},
    {d: 'M26 20h12q15 11 15 25q0 10-11 10H22q-11 0-11-10q0-14 15-25z', fill: paint.white},
    {d: 'M23 37h18v10H23z', fill: paint.yellow},
    {d: 'M23 20h18l7 3'},
  ],
  pouch: [
    {d: 'M12 17h40q4 0 4 4v23q0 4-4 4H12q-4 0-4-4V21q0-4 4-4z', fill: paint.glass},
    {d: 'M8 25h48'},
    {d: 'M45 25h5v8h-5z', fill: paint.yellow},
    {d: 'M15 33h17v9H15z', fill: paint.white},
  ],
  crate: [
    {d: 'M10 25h44l-3 26H13z', fill: paint.steel},
    {d: 'M7 15h50v10H7z', fill: paint.mist},
    {d: 'M26 20h12M20 32v12m8-12v12m8-12v12m8-12v12'},
  ],
};

export function BagArt({drawing, size = 64}: {drawing: BagDrawing; size?: number}) {
  return (
    // A pale tile by night too, where the dark outline would be lost.
    <View aria-hidden className="rounded-control" style={{backgroundColor: palettes.light.page}}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G stroke={paint.outline} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {SHAPES[drawing].map(({d, fill = 'none'}) => (
            <Path key={d} d={d} fill={fill} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
