import {limits} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {TextField} from '@/shared/ui/fields';
import {useReasonForm, type ActionWithReason} from '../../model/useReasonForm';

const SHEET_CONTENT = {
  decline: {
    title: 'Decline to sign',
    description:
      'Your reason stays with the document, where dispatch and HR can read it. You can still sign later.',
    button: {label: 'Send reason', variant: 'primary'},
  },
  withdraw: {
    title: 'Withdraw this document?',
    description: "The driver sees your reason and no longer has to sign. This can't be undone.",
    button: {label: 'Withdraw document', variant: 'danger'},
  },
} as const;

interface ReasonSheetProps {
  documentId: string;
  action: ActionWithReason;
  onClose: () => void;
}

export function ReasonSheet({documentId, action, onClose}: ReasonSheetProps) {
  const {control, isDirty, isSubmitting, errorMessage, submitReason} = useReasonForm(
    documentId,
    action,
  );
  const {title, description, button} = SHEET_CONTENT[action];

  return (
    <Sheet
      open
      title={title}
      description={description}
      onClose={onClose}
      dirty={isDirty}
      footer={
        <>
          {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button {...button} busy={isSubmitting} onPress={submitReason} />
        </>
      }>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        multiline
        counter={limits.noteChars}
      />
    </Sheet>
  );
}
