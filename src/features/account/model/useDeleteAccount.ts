import {DELETE_CONFIRMATION, routes} from '@vanside/contract';
import {useState} from 'react';
import {useWrite} from '@/shared/api';
import {useAuth, useMe} from '@/shared/auth';

export function useDeleteAccount() {
  const auth = useAuth();
  const {id, role} = useMe();
  const [typed, setTyped] = useState('');
  const deletion = useWrite(routes.deleteMe, {
    action: 'Deleting your account',
    onSuccess: () => auth.wipe(id),
  });

  return {
    role,
    typed,
    setTyped,
    isConfirmed: typed.trim() === DELETE_CONFIRMATION,
    isDeleting: deletion.isPending,
    failure: deletion.error?.message,
    deleteAccount: () => deletion.mutate({body: {confirm: DELETE_CONFIRMATION}}),
  };
}
