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
import {showErrorOnForm, useRead, useWrite} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {newId} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';

export function useNewAnnouncement(onSent: () => void) {
  const {open} = useNavigate();
  const confirm = useConfirm();
  const [clientId] = useState(newId);
  const form = useForm({
    resolver: yupResolver(newAnnouncementSchema),
    defaultValues: {clientId, audience: 'Everyone', wave: null, body: ''},
  });
  const [audience, wave] = useWatch({control: form.control, name: ['audience', 'wave']});
  const audiences = useRead(routes.listAudiences, undefined, {select: ({items}) => items});
  const mutation = useWrite(routes.createAnnouncement, {
    action: 'Announcing',
    onSuccess({id}) {
      onSent();
      open('Announcement', {id});
    },
    onError: error => showErrorOnForm(form, error),
  });

  const selectedAudience = audiences.data?.find(
    option => option.audience === audience && option.wave === wave,
  );
  const sendLabel = `Send to ${selectedAudience ? countOf(selectedAudience.driverCount, 'driver') : 'drivers'}`;

  return {
    form,
    audiences,
    selectedAudience,
    sendLabel,
    kind: deskOf(useMe().role),
    isSending: mutation.isPending,

    selectAudience(option: AnnouncementAudience) {
      form.setValue('wave', option.wave);
      form.setValue('audience', option.audience, {shouldValidate: true});
    },

    submitAnnouncement: form.handleSubmit(async body => {
      const message = "An announcement can't be taken back.";
      if (await confirm({title: `${sendLabel}?`, message, confirmLabel: 'Send'}))
        mutation.mutate({body});
    }),
  };
}
