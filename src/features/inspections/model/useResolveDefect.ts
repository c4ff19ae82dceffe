import {yupResolver} from '@hookform/resolvers/yup';
import {resolveDefectBody, routes, type Inspection} from '@vanside/contract';
import {useForm, useWatch} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {showErrorOnForm, useWrite} from '@/shared/api';

export type ReportedDefect = Inspection['defects'][number];

export interface DefectToResolve {
  inspection: Inspection;
  defect: ReportedDefect;
}

export function useResolveDefect({id}: ReportedDefect, onResolved: () => void) {
  const toast = useToast();
  const form = useForm({
    resolver: yupResolver(resolveDefectBody),
    defaultValues: {resolution: 'Repaired', note: '', withRepeats: false},
  });
  const resolve = useWrite(routes.resolveDefect, {
    action: 'Resolving a defect',
    onError: error => showErrorOnForm(form, error),
    onSuccess() {
      toast('Defect resolved');
      onResolved();
    },
  });

  return {
    control: form.control,
    isRepair: useWatch({control: form.control, name: 'resolution'}) === 'Repaired',
    hasNote: !!form.formState.dirtyFields.note,
    problem: form.formState.errors.root?.message,
    isSaving: resolve.isPending,
    save: form.handleSubmit(body => resolve.mutate({params: {id}, body})),
  };
}
