import {describeDismissalEffect, type SafetyEventDetail} from '@vanside/contract';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useDecisionForm, type Outcome} from '../../model/useDecisionForm';

interface DecisionSheetProps {
  event: SafetyEventDetail;
  outcome: Outcome;
  onClose: () => void;
}

function DecisionSheet({event, outcome, onClose}: DecisionSheetProps) {
  const {control, ...form} = useDecisionForm(event.id, outcome, onClose);
  const isDismissal = outcome === 'Dismissed';
  const verb = isDismissal ? 'Dismiss' : 'Uphold';
  return (
    <FormSheet
      form={form}
      title={`${verb} this event`}
      description={
        isDismissal ? describeDismissalEffect(event) : 'The event stands as it was recorded.'
      }
      submitLabel={`${verb} event`}>
      <TextField
        control={control}
        name="comment"
        label="Comment"
        placeholder={isDismissal ? "Why shouldn't it count?" : 'Why does it stand?'}
        hint={`${event.driverName} will see this.`}
        multiline
        lines={3}
      />
    </FormSheet>
  );
}

/** The two outcomes have equal visual weight, so that the layout suggests neither. */
export function StaffActions({event}: {event: SafetyEventDetail}) {
  const [outcome, setOutcome] = useState<Outcome>();
  const {state} = event;
  const variant = state === 'Disputed' ? 'primary' : 'outline';
  return (
    <View className="flex-row gap-3">
      {(state === 'Disputed' || state === 'Dismissed') && (
        <Button
          variant={variant}
          className="flex-1"
          label={state === 'Dismissed' ? 'Uphold instead' : 'Uphold'}
          onPress={() => setOutcome('Upheld')}
        />
      )}
      {state !== 'Dismissed' && (
        <Button
          variant={variant}
          className="flex-1"
          label={state === 'Upheld' ? 'Dismiss instead' : 'Dismiss'}
          onPress={() => setOutcome('Dismissed')}
        />
      )}
      {outcome && (
        <DecisionSheet event={event} outcome={outcome} onClose={() => setOutcome(undefined)} />
      )}
    </View>
  );
}
