import {limits} from '@vanside/contract';
import {TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useReasonForm, type ActionWithReason} from '../../model/useReasonForm';

const SHEET_CONTENT = {
  decline: {
    title: 'Decline to sign',
    description:
      'Your reason stays with the document, where dispatch and HR can read it. You can still sign later.',
    submitLabel: 'Send reason',
  },
  withdraw: {
    title: 'Withdraw this document?',
    description: "The driver sees your reason and no longer has to sign. This can't be undone.",
    submitLabel: 'Withdraw document',
    submitVariant: 'danger',
  },
} as const;

interface ReasonSheetProps {
  documentId: string;
  action: ActionWithReason;
  onClose: () => void;
}

export function ReasonSheet({documentId, action, onClose}: ReasonSheetProps) {
  const {control, ...form} = useReasonForm(documentId, action, onClose);

  return (
    <FormSheet form={form} {...SHEET_CONTENT[action]}>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        multiline
        counter={limits.noteChars}
      />
    </FormSheet>
  );
}
