import {MOST_BAGS_OF_A_TYPE, type BagType} from '@vanside/contract';
import {View} from 'react-native';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';
import {BagArt} from '../BagArt';
import {Stepper} from './Stepper';

// With less room than this for the name, the stepper drops below it.
const NAME_WIDTH = 64;

interface BagTypeRowProps {
  type: BagType & {count: number};
  onChange: (count: number) => void;
}

export function BagTypeRow({type: {name, description, drawing, count}, onChange}: BagTypeRowProps) {
  const {textScale} = useTheme();
  const isAtMost = count === MOST_BAGS_OF_A_TYPE;
  const detail = isAtMost ? `${MOST_BAGS_OF_A_TYPE} at most` : description;

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 gap-y-2">
      <BagArt drawing={drawing} size={58} />
      <View className="ml-1.5 shrink grow" style={{flexBasis: NAME_WIDTH * textScale}}>
        <Text variant="strong">{name}</Text>
        {!!detail && (
          <Text variant="small" tone={isAtMost ? 'caution' : 'muted'}>
            {detail}
          </Text>
        )}
      </View>
      <Stepper label={name} value={count} max={MOST_BAGS_OF_A_TYPE} onChange={onChange} />
    </View>
  );
}
