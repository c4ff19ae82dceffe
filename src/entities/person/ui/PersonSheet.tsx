import type {Person} from '@vanside/contract';
import {ChoiceField, TextField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import {PhoneField} from '@/shared/ui/PhoneField';
import {usePersonForm} from '../model/usePersonForm';

/** Edits the person, or adds one when given none. */
export function PersonSheet({person, onClose}: {person?: Person; onClose: () => void}) {
  const {control, locks, roles, ...form} = usePersonForm(person, onClose);

  return (
    <FormSheet
      form={form}
      title={person ? 'Edit details' : 'Add a person'}
      submitLabel={person ? 'Save' : 'Add to roster'}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone number"
        editable={!locks.phone}
        hint={locks.phone ?? 'Their sign-in code is texted to this number.'}
      />
      {locks.role ? (
        <TextField control={control} name="role" label="Role" editable={false} hint={locks.role} />
      ) : (
        <ChoiceField
          control={control}
          name="role"
          label="Role"
          options={roles.map(role => ({value: role, label: role}))}
          hint={locks.makeHR}
        />
      )}
      <TextField
        control={control}
        name="externalId"
        label="Outside ID (optional)"
        hint="Their ID in route, scorecard and safety files."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="payrollId"
        label="Payroll ID (optional)"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
