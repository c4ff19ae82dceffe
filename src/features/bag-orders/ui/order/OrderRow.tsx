import {bagsInWords, countOf, type BagOrder} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {FieldError} from '@/components/ui/field';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import type {Tone} from '@/components/ui/theme';
import {useFleetClock} from '@/shared/lib';
import {countBags} from '../../model/counts';
import {BagArt} from '../BagArt';
import {OrderNotes} from '../OrderNotes';

interface OrderRowProps {
  order: Pick<BagOrder, 'lines' | 'createdAt'> & Partial<BagOrder>;
  status: {label: string; tone: Tone};
  error?: string;
  actions: {label: string; isDanger?: boolean; onPress: () => unknown}[];
}

export function OrderRow({order, status, error, actions}: OrderRowProps) {
  const clock = useFleetClock();
  const [firstLine] = order.lines;
  return (
    <View className="flex-row items-start gap-3">
      {firstLine && <BagArt drawing={firstLine.drawing} size={44} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">
            {countOf(countBags(order.lines), 'bag')} · {clock.dayOf(order.createdAt)}
          </Text>
          <Badge {...status} />
        </View>
        <Text variant="small" tone="ink">
          {bagsInWords(order.lines)}
        </Text>
        <OrderNotes order={order} />
        <FieldError message={error} />
        {actions.length > 0 && (
          <View className="-mb-3 -mt-1.5 flex-row flex-wrap gap-x-6">
            {actions.map(({label, isDanger, onPress}) => (
              <Pressable key={label} onPress={onPress} className="min-h-12 min-w-12 justify-center">
                <Text variant="label" tone={isDanger ? 'danger' : 'action'}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
