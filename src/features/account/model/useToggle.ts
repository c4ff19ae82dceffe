import {routes, type ToggledKind} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useWrite} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useDevice} from '@/shared/device';

const FIELDS = {route: 'notifyRoute', safety: 'notifySafety', hr: 'notifyHR'} as const;

/** One notification switch. It moves at once, and moves back if the server can't be told. */
export function useToggle(kind: ToggledKind) {
  const field = FIELDS[kind];
  const me = useMe();
  const {profile} = useSession();
  const {push} = useDevice();
  const toast = useToast();
  const save = useWrite(routes.updateMe, {
    action: 'Changing notifications',
    onSuccess(saved) {
      profile.setMe(saved);
      push?.setEnabled(kind, saved[field]);
    },
    onError: error => toast(error.message, {tone: 'danger'}),
  });

  return {
    value: (save.isPending ? save.variables.body[field] : undefined) ?? me[field],
    onChange(enabled: boolean) {
      if (!save.isPending) save.mutate({body: {[field]: enabled}});
    },
  };
}
