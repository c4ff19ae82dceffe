import {yupResolver} from '@hookform/resolvers/yup';
import {
  ROLES,
  newPersonBody,
  personChangeBody,
  routes,
  type Person,
  type PersonChange,
} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useConfirm} from '@/components/ui/confirm';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useOnlineAction} from '@/shared/api';
import {useEditLocks} from './useEditLocks';

const resolver = yupResolver(personChangeBody);

function valuesOf(person?: Person): PersonChange {
  if (!person) return {name: '', phone: '', role: 'Driver', externalId: '', payrollId: ''};
  const {name, phone, role, externalId, payrollId} = person;
  return {
    name,
    phone: phone ?? undefined,
    role,
    externalId: externalId ?? '',
    payrollId: payrollId ?? '',
  };
}

export function usePersonForm(person: Person | undefined, onSaved: () => void) {
  const confirm = useConfirm();
  const toast = useToast();
  const locks = useEditLocks(person);
  const form = useForm({resolver, defaultValues: valuesOf(person)});

  const saving = useOnlineAction(
    (api, body: PersonChange) =>
      person
        ? api.call(routes.updatePerson, {params: {id: person.id}, body})
        : api.call(routes.addPerson, {body: newPersonBody.cast(body)}),
    {
      action: 'Saving',
      onSuccess({name}) {
        toast(person ? 'Changes saved' : `${name} can now sign in`);
        onSaved();
      },
      onError: error => showErrorOnForm(form, error),
    },
  );

  async function acceptsSignOut({phone, role}: PersonChange) {
    const signsOut =
      person?.active && person.authSub && (phone !== person.phone || role !== person.role);
    if (!signsOut) return true;
    return confirm({
      title: `Sign ${person.name} out?`,
      message: 'A new number or role takes effect at once, so they will have to sign in again.',
      confirmLabel: 'Save and sign out',
    });
  }

  return {
    form,
    locks,
    roles: ROLES.filter(role => role !== 'HR' || !locks.makeHR),
    isSaving: saving.isPending,
    save: form.handleSubmit(async values => {
      if (await acceptsSignOut(values)) saving.mutate(values);
    }),
  };
}
