import {routes} from '@vanside/contract';
import {useMemo} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Avatar} from '@/components/ui/avatar';
import {useRead} from '@/shared/api';
import {PickerField} from '@/shared/ui/fields';
import type {FormFieldProps} from '@/shared/ui/fields/useField';
import {PickerSheet} from '@/shared/ui/PickerSheet';

function useDriverOptions({includeInactive = false, enabled = true} = {}) {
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

/** The field's value is the driver's id. */
export function DriverField<Values extends FieldValues, Output>(
  fieldProps: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const pickerProps = useDriverOptions();
  return (
    <PickerField {...fieldProps} {...pickerProps} label="Driver" placeholder="Choose a driver" />
  );
}

interface DriverSheetProps {
  open: boolean;
  onClose: () => void;
  title?: string;
  /** Also lists deactivated drivers, for filtering past records. */
  includeInactive?: boolean;
  onPick: (driver: {id: string; name: string}) => void;
}

export function DriverSheet({
  includeInactive,
  title = 'Choose a driver',
  onPick,
  ...sheetProps
}: DriverSheetProps) {
  const pickerProps = useDriverOptions({includeInactive, enabled: sheetProps.open});

  function selectDriver(id: string) {
    const option = pickerProps.options.find(({value}) => value === id);
    if (option) onPick({id, name: option.label});
  }

  return <PickerSheet {...sheetProps} {...pickerProps} title={title} onPick={selectDriver} />;
}
