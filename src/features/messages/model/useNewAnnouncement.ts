import {yupResolver} from '@hookform/resolvers/yup';
import {
  countOf,
  deskOf,
  newAnnouncementSchema,
  routes,
  type AnnouncementAudience,
} from '@vanside/contract';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useConfirm} from '@/components/ui/confirm';
import {useFormSubmit, useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {newId} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';

export function useNewAnnouncement(onClose: () => void) {
  const {open} = useNavigate();
  const confirm = useConfirm();
  const [clientId] = useState(newId);
  const form = useForm({
    resolver: yupResolver(newAnnouncementSchema),
    defaultValues: {clientId, audience: 'Everyone', wave: null, body: ''},
  });
  const [audience, wave] = useWatch({control: form.control, name: ['audience', 'wave']});
  const audiences = useRead(routes.listAudiences, undefined, {select: ({items}) => items});
  const selectedAudience = audiences.data?.find(
    option => option.audience === audience && option.wave === wave,
  );
  const sendLabel = `Send to ${selectedAudience ? countOf(selectedAudience.driverCount, 'driver') : 'drivers'}`;

  const submission = useFormSubmit(form, {
    action: 'Announcing',
    shouldSend: () =>
      confirm({
        title: `${sendLabel}?`,
        message: "An announcement can't be taken back.",
        confirmLabel: 'Send',
      }),
    sendValues: (api, body) => api.call(routes.createAnnouncement, {body}),
    onSuccess: ({id}) => open('Announcement', {id}),
    onClose,
  });

  return {
    ...submission,
    isDirty: !!form.formState.dirtyFields.body,
    audiences,
    selectedAudience,
    audienceError: form.formState.errors.audience?.message,
    sendLabel,
    kind: deskOf(useMe().role),
    selectAudience(option: AnnouncementAudience) {
      form.setValue('wave', option.wave);
      form.setValue('audience', option.audience, {shouldValidate: true});
    },
  };
}
