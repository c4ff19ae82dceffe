import {routes} from '@vanside/contract';
import {useMemo} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Avatar} from '@/components/ui/avatar';
import {useRead} from '@/shared/api';
import {PickerField} from '@/shared/ui/fields';
import type {FormFieldProps} from '@/shared/ui/fields/useField';
import {PickerSheet} from '@/shared/ui/PickerSheet';

interface DriverChoice {
  /** Also offers drivers who have left, for looking through history. */
  includeInactive?: boolean;
}

function useDriverOptions({includeInactive}: DriverChoice, enabled = true) {
  const query = useRead(routes.listDriverNames, undefined, {enabled});
  const drivers = query.data?.drivers;
  const options = useMemo(
    () =>
      (drivers ?? [])
        .filter(({active}) => active || includeInactive)
        .map(({id, name, active, externalId}) => ({
          value: id,
          label: name,
          description: active ? (externalId ?? undefined) : 'Inactive',
          leading: <Avatar name={name} />,
        })),
    [drivers, includeInactive],
  );
  return {query, options, searchPlaceholder: 'Name or ID'};
}

type DriverFieldProps<Values extends FieldValues, Output> = DriverChoice &
  Omit<FormFieldProps<Values, Output>, 'label'> & {label?: string};

/** The form's value is the driver's id. */
export function DriverField<Values extends FieldValues, Output>({
  includeInactive,
  label = 'Driver',
  ...field
}: DriverFieldProps<Values, Output>) {
  const choices = useDriverOptions({includeInactive});
  return <PickerField {...field} {...choices} label={label} placeholder="Choose a driver" />;
}

interface DriverSheetProps extends DriverChoice {
  open: boolean;
  onClose: () => void;
  title?: string;
  value?: string | null;
  onPick: (driver: {id: string; name: string}) => void;
}

export function DriverSheet({
  includeInactive,
  title = 'Choose a driver',
  onPick,
  ...sheet
}: DriverSheetProps) {
  const choices = useDriverOptions({includeInactive}, sheet.open);

  function pick(id: string) {
    const picked = choices.options.find(({value}) => value === id);
    if (picked) onPick({id, name: picked.label});
  }

  return <PickerSheet {...sheet} {...choices} title={title} onPick={pick} />;
}
