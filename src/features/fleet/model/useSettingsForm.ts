import {yupResolver} from '@hookform/resolvers/yup';
import {fleetSettingsBody, routes, type FleetSettings} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useWrite} from '@/shared/api';

const resolver = yupResolver(fleetSettingsBody);

export type SettingsControl = ReturnType<typeof useSettingsForm>['form']['control'];

/** Saves only the settings that it was given, so two people editing others undo nothing. */
export function useSettingsForm(defaultValues: FleetSettings, onSaved: () => void) {
  const toast = useToast();
  const form = useForm({resolver, defaultValues});
  const saving = useWrite(routes.updateFleet, {
    action: 'Saving',
    onSuccess() {
      toast('Settings saved');
      onSaved();
    },
    onError: error => showErrorOnForm(form, error),
  });

  return {form, isSaving: saving.isPending, save: form.handleSubmit(body => saving.mutate({body}))};
}
