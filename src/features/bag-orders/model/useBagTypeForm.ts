import {yupResolver} from '@hookform/resolvers/yup';
import {bagTypeBody, routes, type BagType, type NewBagType} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {useFormSubmit, type Api} from '@/shared/api';

/** Updates `type`, or creates a bag type when it is undefined. */
export function useBagTypeForm(type: BagType | undefined, onClose: () => void) {
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(bagTypeBody),
    defaultValues: {
      name: type?.name ?? '',
      description: type?.description ?? '',
      drawing: type?.drawing ?? 'tote',
    },
  });

  function saveBagType(api: Api, body: NewBagType & {retired?: boolean}) {
    return type
      ? api.call(routes.changeBagType, {params: {key: type.key}, body})
      : api.call(routes.addBagType, {body});
  }

  const saveSubmission = useFormSubmit(form, {
    action: 'Saving',
    sendValues: saveBagType,
    onSuccess: ({name}) => showToast(`${name} saved`),
    onClose,
  });
  const retireSubmission = useFormSubmit(form, {
    action: 'Saving',
    sendValues: (api, body) => saveBagType(api, {...body, retired: !type?.retiredAt}),
    onSuccess: ({name, retiredAt}) => showToast(`${name} ${retiredAt ? 'retired' : 'is back'}`),
    onClose,
  });

  return {
    ...saveSubmission,
    isRetiring: retireSubmission.isSubmitting,
    toggleRetired: retireSubmission.submitForm,
  };
}
