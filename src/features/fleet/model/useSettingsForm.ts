import {yupResolver} from '@hookform/resolvers/yup';
import {fleetSettingsBody, routes, type FleetSettings} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {useFormSubmit} from '@/shared/api';

const resolver = yupResolver(fleetSettingsBody);

export type SettingsControl = ReturnType<typeof useSettingsForm>['control'];

/** Saves only the settings that it was given, so two people editing others undo nothing. */
export function useSettingsForm(defaultValues: FleetSettings, onClose: () => void) {
  const showToast = useToast();
  const form = useForm({resolver, defaultValues});
  return useFormSubmit(form, {
    action: 'Saving',
    sendValues: (api, body) => api.call(routes.updateFleet, {body}),
    onSuccess: () => showToast('Settings saved'),
    onClose,
  });
}
