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
import {useFormSubmit} from '@/shared/api';
import {useEditLocks} from './useEditLocks';

const resolver = yupResolver(personChangeBody);

function buildDefaultValues(person?: Person): PersonChange {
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

export function usePersonForm(person: Person | undefined, onClose: () => void) {
  const confirm = useConfirm();
  const showToast = useToast();
  const locks = useEditLocks(person);
  const form = useForm({resolver, defaultValues: buildDefaultValues(person)});

  async function confirmSignOut({phone, role}: PersonChange) {
    const signsOut =
      person?.active && person.authSub && (phone !== person.phone || role !== person.role);
    if (!signsOut) return true;
    return confirm({
      title: `Sign ${person.name} out?`,
      message: 'A new number or role takes effect at once, so they will have to sign in again.',
      confirmLabel: 'Save and sign out',
    });
  }

  const submission = useFormSubmit(form, {
    action: 'Saving',
    shouldSend: confirmSignOut,
    sendValues: (api, body) =>
      person
        ? api.call(routes.updatePerson, {params: {id: person.id}, body})
        : api.call(routes.addPerson, {body: newPersonBody.cast(body)}),
    onSuccess: ({name}) => showToast(person ? 'Changes saved' : `${name} can now sign in`),
    onClose,
  });

  return {...submission, locks, roles: ROLES.filter(role => role !== 'HR' || !locks.makeHR)};
}
