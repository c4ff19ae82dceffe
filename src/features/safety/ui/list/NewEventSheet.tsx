import {SAFETY_EVENT_LABELS, SEVERITIES, getSafetyEventType} from '@vanside/contract';
import {IconTile} from '@/components/ui/icon-tile';
import {DriverField} from '@/entities/person';
import {
  ChoiceField,
  DateField,
  PickerField,
  SwitchField,
  TextField,
  TimeField,
} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {useNewEventForm} from '../../model/useNewEventForm';
import {TYPE_ICONS} from '../appearance';

const SEVERITY_OPTIONS = SEVERITIES.map(severity => ({value: severity, label: severity}));
const TYPE_OPTIONS = SAFETY_EVENT_LABELS.map(label => ({
  value: label,
  label,
  leading: <IconTile icon={TYPE_ICONS[getSafetyEventType(label).key]} />,
}));

export function NewEventSheet({driverId, onClose}: {driverId?: string; onClose: () => void}) {
  const {control, today, ...form} = useNewEventForm(driverId, onClose);
  return (
    <FormSheet
      form={form}
      title="Log an event"
      description="The driver is told, and can dispute it."
      submitLabel="Log event">
      <DriverField control={control} name="driverId" />
      <PickerField control={control} name="type" label="What happened" options={TYPE_OPTIONS} />
      <DateField control={control} name="date" label="Day" today={today} max={today} />
      <TimeField control={control} name="time" label="Time" />
      <ChoiceField control={control} name="severity" label="Severity" options={SEVERITY_OPTIONS} />
      <TextField
        control={control}
        name="description"
        label="Details (optional)"
        multiline
        lines={2}
      />
      <SwitchField control={control} name="affectsScore" label="Counts toward the score" />
    </FormSheet>
  );
}
