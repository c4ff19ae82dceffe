import {yupResolver} from '@hookform/resolvers/yup';
import {linkKeyBody, routes, type CreatedLinkKey} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useFormSubmit} from '@/shared/api';

export function useLinkKeyForm(onCreated: (linkKey: CreatedLinkKey) => void, onClose: () => void) {
  const form = useForm({resolver: yupResolver(linkKeyBody), defaultValues: {name: '', scopes: []}});
  return useFormSubmit(form, {
    action: 'Creating a key',
    sendValues: (api, body) => api.call(routes.createLinkKey, {body}),
    onSuccess: onCreated,
    onClose,
  });
}
