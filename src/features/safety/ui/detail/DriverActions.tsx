import {canReviewSafetyEvent, type SafetyEventDetail} from '@vanside/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Chip, ChipRow} from '@/components/ui/chip';
import {TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useDisputeForm} from '../../model/useDisputeForm';
import {useReviewEvent} from '../../model/useReviewEvent';

const SUGGESTED_REASONS = [
  'Someone cut me off',
  'I avoided a hazard',
  "I wasn't driving",
  'The camera is wrong',
];

function DisputeSheet({eventId, onClose}: {eventId: string; onClose: () => void}) {
  const {control, appendReason, ...form} = useDisputeForm(eventId, onClose);
  return (
    <FormSheet
      form={form}
      title="Dispute this event"
      description="Tell your side. Dispatch will take another look and answer you here."
      submitLabel="Send dispute">
      <TextField control={control} name="reason" label="What happened?" multiline lines={3} />
      <ChipRow wrap>
        {SUGGESTED_REASONS.map(reason => (
          <Chip key={reason} label={reason} onPress={() => appendReason(reason)} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}

export function DriverActions({event}: {event: SafetyEventDetail}) {
  const {isSaving, reviewEvent} = useReviewEvent(event.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        className="grow"
        label="Dispute"
        onPress={() => setIsSheetOpen(true)}
      />
      {canReviewSafetyEvent(event) && (
        <Button
          className="shrink grow-[2]"
          label="Mark as reviewed"
          busy={isSaving}
          onPress={reviewEvent}
        />
      )}
      {isSheetOpen && <DisputeSheet eventId={event.id} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
