import {DEFECT_RESOLUTIONS, ITEM_LABELS, countOf} from '@vanside/contract';
import {ChoiceField, SwitchField, TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useResolveDefect, type DefectToResolve} from '../../model/useResolveDefect';
import {RESOLUTION_LABELS} from '../../model/words';

const OUTCOMES = DEFECT_RESOLUTIONS.map(value => ({value, label: RESOLUTION_LABELS[value]}));

export function ResolveSheet({
  inspection,
  defect,
  onClose,
}: DefectToResolve & {onClose: () => void}) {
  const {control, isRepair, ...form} = useResolveDefect(defect, onClose);
  const {vanId, items} = inspection;
  const label = ITEM_LABELS[defect.item];

  return (
    <FormSheet
      form={form}
      title={vanId ? `${label} on ${vanId}` : label}
      description={items.find(({item}) => item === defect.item)?.note ?? undefined}
      submitLabel="Resolve defect">
      <ChoiceField control={control} name="resolution" label="Outcome" options={OUTCOMES} />
      <TextField
        control={control}
        name="note"
        label={isRepair ? 'Note (optional)' : 'Note'}
        placeholder={isRepair ? 'What was done?' : 'Why is it safe to drive?'}
        hint="The van's next driver will see this."
        multiline
        lines={3}
      />
      {defect.repeats > 0 && (
        <SwitchField
          control={control}
          name="withRepeats"
          label="Same fault, reported again"
          hint={`Also resolve ${countOf(defect.repeats, 'other open report')} of ${label.toLowerCase()} on this van.`}
        />
      )}
    </FormSheet>
  );
}
