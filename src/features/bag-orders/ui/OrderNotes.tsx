import type {BagOrder} from '@vanside/contract';
import {View} from 'react-native';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';

type Notes = Partial<Pick<BagOrder, 'note' | 'fulfilledAt' | 'fulfillerName' | 'fulfillerNote'>>;

/** The driver's note, and then who fulfilled the order, when, and with what note. */
export function OrderNotes({
  order: {note, fulfilledAt, fulfillerName, fulfillerNote},
}: {
  order: Notes;
}) {
  const clock = useFleetClock();
  return (
    <>
      {!!note && <Text variant="small">“{note}”</Text>}
      {!!fulfilledAt && (
        <View className="mt-2 rounded-control bg-page px-3 py-2">
          {!!fulfillerNote && <Text variant="label">{fulfillerNote}</Text>}
          <Text variant="small">
            By {fulfillerName} · {clock.dayAndTimeOf(fulfilledAt)}
          </Text>
        </View>
      )}
    </>
  );
}
