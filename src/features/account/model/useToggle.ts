import {TOGGLE_FIELDS, routes, type ToggledKind} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useWrite} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';

/** One notification switch. `value` updates optimistically, and reverts if the save fails. */
export function useToggle(kind: ToggledKind) {
  const field = TOGGLE_FIELDS[kind];
  const me = useMe();
  const {profile} = useSession();
  const toast = useToast();
  const save = useWrite(routes.updateMe, {
    action: 'Changing notifications',
    onSuccess: saved => profile.setMe(saved),
    onError: error => toast(error.message, {tone: 'danger'}),
  });

  return {
    value: (save.isPending ? save.variables.body[field] : undefined) ?? me[field],
    onChange(enabled: boolean) {
      if (!save.isPending) save.mutate({body: {[field]: enabled}});
    },
  };
}
