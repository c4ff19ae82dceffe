import {limits} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {TextField} from '@/shared/ui/fields';
import {REQUEST_TYPE_DISPLAY} from '../model/requestTypes';
import {useDecisionForm, type DraftDecision} from '../model/useDecisionForm';
import {useRequestDates} from '../model/useRequestDates';

const STATUS_DISPLAY = {
  Approved: {verb: 'Approve', variant: 'primary', commentLabel: 'Comment (optional)'},
  Denied: {verb: 'Deny', variant: 'danger', commentLabel: 'Comment'},
} as const;

export function DecisionSheet({decision, onClose}: {decision: DraftDecision; onClose: () => void}) {
  const {request, status} = decision;
  const form = useDecisionForm(decision, onClose);
  const dates = useRequestDates(request);
  const {verb, variant, commentLabel} = STATUS_DISPLAY[status];
  const submitLabel = `${verb} ${REQUEST_TYPE_DISPLAY[request.type].label.toLowerCase()}`;

  return (
    <Sheet
      open
      title={`${submitLabel}?`}
      description={`${request.driverName} · ${dates}`}
      onClose={onClose}
      dirty={form.isDirty && !form.hasConflict}
      footer={
        <>
          {!!form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
          {form.hasConflict ? (
            <Button variant="outline" label="Done" onPress={onClose} />
          ) : (
            <Button
              variant={variant}
              label={submitLabel}
              busy={form.isSubmitting}
              onPress={form.submitDecision}
            />
          )}
        </>
      }>
      <TextField
        control={form.control}
        name="comment"
        label={commentLabel}
        hint="Only the driver and HR read this."
        multiline
        lines={3}
        counter={limits.noteChars}
      />
    </Sheet>
  );
}
