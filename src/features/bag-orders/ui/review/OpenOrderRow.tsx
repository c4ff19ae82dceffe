import {bagsInWords, type OpenBagOrder} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Checkbox} from '@/components/ui/checkbox';
import {Spinner} from '@/components/ui/spinner';
import {Text} from '@/components/ui/text';
import {formatWave} from '@/entities/assignment';
import {useFleetClock} from '@/shared/lib';
import {OrderNotes} from '../OrderNotes';

interface OpenOrderRowProps {
  order: OpenBagOrder;
  isSelected: boolean;
  isBusy: boolean;
  onSelect: (isSelected: boolean) => void;
  onFulfill: () => void;
}

export function OpenOrderRow({order, isSelected, isBusy, onSelect, onFulfill}: OpenOrderRowProps) {
  const {driverName, vanId, wave, lines, createdAt} = order;
  const clock = useFleetClock();
  const facts = [vanId ?? 'No van today', wave && formatWave(wave), clock.timeOrDayOf(createdAt)];

  return (
    <View className="-ml-3 flex-row items-start">
      <Checkbox
        hideLabel
        label={`Select ${driverName}'s order`}
        checked={isSelected}
        onChange={onSelect}
      />
      <View className="flex-1">
        <View className="min-h-12 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="strong">{driverName}</Text>
            <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
          </View>
          {isBusy ? (
            <Spinner label="Fulfilling" />
          ) : (
            <Badge
              tone="action"
              label="Fulfill"
              aria-label={`Fulfill ${driverName}'s order`}
              onPress={onFulfill}
            />
          )}
        </View>
        <Text>{bagsInWords(lines)}</Text>
        <OrderNotes order={order} />
      </View>
    </View>
  );
}
