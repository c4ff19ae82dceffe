import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import type {RoutedDay} from '../model/driverDay';
import {useRemoveRoute} from '../model/useRemoveRoute';
import {HandOverSheet} from './HandOverSheet';

const half = {variant: 'outline', size: 'medium', className: 'grow'} as const;

/** The two ways of taking a route from its driver. */
export function RouteActions({onDone, ...day}: RoutedDay & {onDone: () => void}) {
  const [isHandingOver, setHandingOver] = useState(false);
  const {removeRoute, isRemoving} = useRemoveRoute(day, onDone);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...half}
        icon={ArrowRightLeft}
        label="Hand over"
        onPress={() => setHandingOver(true)}
      />
      <Button
        {...half}
        icon={Trash}
        tone="danger"
        label="Remove"
        busy={isRemoving}
        onPress={removeRoute}
      />
      {isHandingOver && (
        <HandOverSheet {...day} onClose={() => setHandingOver(false)} onHandedOver={onDone} />
      )}
    </View>
  );
}
