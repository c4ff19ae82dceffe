import {yupResolver} from '@hookform/resolvers/yup';
import {bagTypeBody, routes, type BagType, type NewBagType} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useOnlineAction, useWrite} from '@/shared/api';

/** Edits `type`, or with none, adds one. */
export function useBagTypeForm(type: BagType | undefined, onDone: () => void) {
  const toast = useToast();
  const form = useForm({
    resolver: yupResolver(bagTypeBody),
    defaultValues: {
      name: type?.name ?? '',
      description: type?.description ?? '',
      drawing: type?.drawing ?? 'tote',
    },
  });

  const onError = (error: Error) => showErrorOnForm(form, error);
  function finish(message: string) {
    toast(message);
    onDone();
  }

  const saving = useOnlineAction(
    (api, body: NewBagType) =>
      type
        ? api.call(routes.changeBagType, {params: {key: type.key}, body})
        : api.call(routes.addBagType, {body}),
    {action: 'Saving', onError, onSuccess: ({name}) => finish(`${name} saved`)},
  );
  const retiring = useWrite(routes.changeBagType, {
    onError,
    onSuccess: ({name, retiredAt}) => finish(`${name} ${retiredAt ? 'retired' : 'is back'}`),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    problem: form.formState.errors.root?.message,
    isSaving: saving.isPending,
    isRetiring: retiring.isPending,
    save: form.handleSubmit(body => saving.mutate(body)),
    toggleRetired: ({key, retiredAt}: BagType) =>
      form.handleSubmit(body =>
        retiring.mutate({params: {key}, body: {...body, retired: !retiredAt}}),
      )(),
  };
}
