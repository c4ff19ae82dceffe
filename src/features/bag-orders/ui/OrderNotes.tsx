import type {BagOrder} from '@vanside/contract';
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
        <Text variant="small" tone="good">
          By {fulfillerName} · {clock.dayAndTimeOf(fulfilledAt)}
        </Text>
      )}
      {!!fulfillerNote && (
        <Text variant="small" tone="good">
          “{fulfillerNote}”
        </Text>
      )}
    </>
  );
}
