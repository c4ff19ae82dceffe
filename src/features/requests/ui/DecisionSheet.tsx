import {limits} from '@vanside/contract';
import {TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {REQUEST_TYPE_DISPLAY} from '../model/requestTypes';
import {useDecisionForm, type DraftDecision} from '../model/useDecisionForm';
import {useRequestDates} from '../model/useRequestDates';

const STATUS_DISPLAY = {
  Approved: {verb: 'Approve', variant: 'primary', commentLabel: 'Comment (optional)'},
  Denied: {verb: 'Deny', variant: 'danger', commentLabel: 'Comment'},
} as const;

export function DecisionSheet({decision, onClose}: {decision: DraftDecision; onClose: () => void}) {
  const {request, status} = decision;
  const {control, ...form} = useDecisionForm(decision, onClose);
  const dates = useRequestDates(request);
  const {verb, variant, commentLabel} = STATUS_DISPLAY[status];
  const submitLabel = `${verb} ${REQUEST_TYPE_DISPLAY[request.type].label.toLowerCase()}`;

  return (
    <FormSheet
      form={form}
      title={`${submitLabel}?`}
      description={`${request.driverName} · ${dates}`}
      submitLabel={form.hasConflict ? 'Done' : submitLabel}
      submitVariant={form.hasConflict ? 'outline' : variant}>
      <TextField
        control={control}
        name="comment"
        label={commentLabel}
        hint="Only the driver and HR read this."
        multiline
        lines={3}
        counter={limits.noteChars}
      />
    </FormSheet>
  );
}
