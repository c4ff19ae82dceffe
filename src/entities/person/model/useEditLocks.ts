import {editLocks, routes, type Person} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {useMe} from '@/shared/auth';

/** What the person signed in may not do to this person, or to someone new. */
export function useEditLocks(person?: Person) {
  const {id, role} = useMe();
  const hrStanding = useRead(routes.getFleet).data?.hrStanding ?? 'signed-in';
  return editLocks({id, role, hrStanding}, person);
}
