import {TOGGLE_FIELDS, routes, type ToggledKind} from '@vanside/contract';
import {useWrite} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useErrorToast} from '@/shared/ui/useErrorToast';

/** One notification switch. `value` updates optimistically, and reverts if the save fails. */
export function useToggle(kind: ToggledKind) {
  const field = TOGGLE_FIELDS[kind];
  const me = useMe();
  const {profile} = useSession();
  const mutation = useWrite(routes.updateMe, {
    action: 'Changing notifications',
    onSuccess: saved => profile.setMe(saved),
    onError: useErrorToast(),
  });

  return {
    value: (mutation.isPending ? mutation.variables.body[field] : undefined) ?? me[field],
    onChange(enabled: boolean) {
      if (!mutation.isPending) mutation.mutate({body: {[field]: enabled}});
    },
  };
}
