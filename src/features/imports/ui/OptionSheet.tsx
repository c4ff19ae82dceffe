import {SEVERITIES, addDays, type ImportOptions, type OfferedOptions} from '@vanside/contract';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {useToday} from '@/shared/lib';
import {DateSheet} from '@/shared/ui/DateSheet';
import {ChoiceField, NumberField, TextField} from '@/shared/ui/fields';
import {OPTION_LABELS, type OptionName} from '../model/optionLabels';
import {useOptionForm} from '../model/useOptionForm';

const SEVERITY_CHOICES = SEVERITIES.map(value => ({value, label: value}));
const DATE_ORDER_CHOICES = [
  {value: 'month-first', label: 'March 4'},
  {value: 'day-first', label: 'April 3'},
] as const;

type DateOptionName = 'date' | 'weekStart';

interface OptionSheetProps<Name = OptionName> {
  name: Name;
  options: OfferedOptions;
  onChange: (options: ImportOptions) => void;
  onClose: () => void;
}

function DateOptionSheet({name, options, onChange, onClose}: OptionSheetProps<DateOptionName>) {
  const today = useToday();
  const value = options[name];
  const weekProps = {max: today, range: {start: value, end: value && addDays(value, 6)}};
  return (
    <DateSheet
      open
      onClose={onClose}
      title={OPTION_LABELS[name].prompt}
      today={today}
      value={value}
      {...(name === 'weekStart' && weekProps)}
      onPick={date => onChange({[name]: date})}
    />
  );
}

function FormOptionSheet({name, options, onChange, onClose}: OptionSheetProps) {
  const {control, submitForm} = useOptionForm(name, options, values => {
    onChange(values);
    onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={OPTION_LABELS[name].prompt}
      footer={<Button label="Use this" onPress={submitForm} />}>
      {name === 'station' && (
        <TextField control={control} name={name} label="Station" autoCapitalize="characters" />
      )}
      {name === 'leadMinutes' && (
        <NumberField
          control={control}
          name={name}
          label="Minutes before departure"
          hint="With 30, a 10:20 AM departure shows drivers a 9:50 AM start."
        />
      )}
      {name === 'severity' && (
        <ChoiceField
          control={control}
          name={name}
          label="For events that have none"
          options={SEVERITY_CHOICES}
        />
      )}
      {name === 'dateOrder' && (
        <ChoiceField
          control={control}
          name={name}
          label="In this file, 3/4 means"
          options={DATE_ORDER_CHOICES}
        />
      )}
    </Sheet>
  );
}

export function OptionSheet({name, ...props}: OptionSheetProps) {
  if (name === 'date' || name === 'weekStart') return <DateOptionSheet name={name} {...props} />;
  return <FormOptionSheet name={name} {...props} />;
}
