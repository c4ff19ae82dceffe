import {hasFailed, type InspectionItem, type ItemResult} from '@vanside/contract';
import {Circle, G, Path} from 'react-native-svg';
import {paint} from '@/components/ui/theme';
import {palettes} from '@/components/ui/theme/tokens';
import {VanArt} from '@/shared/ui/VanArt';

const SPOTS: Record<InspectionItem, string> = {
  tires: '50 102',
  lights: '233 78',
  mirrors: '190 42',
  fluids: '200 72',
  bodyDamage: '105 38',
  cleanliness: '38 38',
};

// The van is white by night too, so its marks keep their daytime colours.
const MARKS = {
  Pass: {fill: palettes.light.good, glyph: 'M-5.5 0.5l4 4l7-8.5'},
  Fail: {fill: palettes.light.danger, glyph: 'M-4.5-4.5l9 9m0-9l-9 9'},
};

function Mark({result}: {result?: ItemResult}) {
  if (!result) {
    return <Circle r={7} fill={paint.mist} stroke={paint.steel} strokeWidth={2} />;
  }
  const {fill, glyph} = MARKS[result];
  return (
    <G stroke={paint.white} strokeLinecap="round" strokeLinejoin="round">
      <Circle r={13} fill={fill} strokeWidth={2} />
      <Path d={glyph} fill="none" strokeWidth={2.75} />
    </G>
  );
}

/** The van, with a mark on each part as it is checked. */
export function CheckedVan({
  items,
}: {
  items: readonly {item: InspectionItem; result?: ItemResult}[];
}) {
  const passed = items.filter(({result}) => result === 'Pass').length;
  return (
    <VanArt label={`The van: ${passed} passed, ${items.filter(hasFailed).length} failed`}>
      {items.map(({item, result}) => (
        <G key={item} transform={`translate(${SPOTS[item]})`}>
          <Mark result={result} />
        </G>
      ))}
    </VanArt>
  );
}
