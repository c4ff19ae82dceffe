import {yupResolver} from '@hookform/resolvers/yup';
import {resolveDefectBody, routes, type Inspection} from '@vanside/contract';
import {useForm, useWatch} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {useFormSubmit} from '@/shared/api';

export type ReportedDefect = Inspection['defects'][number];

export interface DefectToResolve {
  inspection: Inspection;
  defect: ReportedDefect;
}

export function useResolveDefect({id}: ReportedDefect, onClose: () => void) {
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(resolveDefectBody),
    defaultValues: {resolution: 'Repaired', note: '', withRepeats: false},
  });
  const submission = useFormSubmit(form, {
    action: 'Resolving a defect',
    sendValues: (api, body) => api.call(routes.resolveDefect, {params: {id}, body}),
    onSuccess: () => showToast('Defect resolved'),
    onClose,
  });

  return {
    ...submission,
    isDirty: !!form.formState.dirtyFields.note,
    isRepair: useWatch({control: form.control, name: 'resolution'}) === 'Repaired',
  };
}
