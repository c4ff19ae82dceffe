import {routes, type PushMessage} from '@vanside/contract';
import {useWrite} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useNavigate} from '@/shared/navigation';
import {getDestination} from './destination';

/** Opens a notification's screen and marks it as read. Offline, it opens and stays unread. */
export function useOpenNotification() {
  const me = useMe();
  const {open} = useNavigate();
  const markRead = useWrite(routes.markNotificationRead);

  return (message: PushMessage) => {
    if (message.personId !== me.id) return;
    open(...getDestination(message, me.role));
    markRead.mutate({params: {id: message.id}});
  };
}
