import {yupResolver} from '@hookform/resolvers/yup';
import {linkKeyBody, routes, type CreatedLinkKey} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {showErrorOnForm, useWrite} from '@/shared/api';

export function useLinkKeyForm(onCreated: (linkKey: CreatedLinkKey) => void) {
  const form = useForm({resolver: yupResolver(linkKeyBody), defaultValues: {name: '', scopes: []}});
  const createMutation = useWrite(routes.createLinkKey, {
    action: 'Creating a key',
    onSuccess: onCreated,
    onError: error => showErrorOnForm(form, error),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    formError: form.formState.errors.root?.message,
    isSaving: createMutation.isPending,
    submitForm: form.handleSubmit(body => createMutation.mutate({body})),
  };
}
