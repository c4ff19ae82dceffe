import {routes} from '@vanside/contract';
import {useEffect} from 'react';
import {useRead} from '@/shared/api';
import {useSession} from '@/shared/auth';
import {useDevice} from '@/shared/device';
import {useOnForeground} from '@/shared/lib';
import {useLiveFrame} from '@/shared/live';
import {CHANNEL_NAMES} from './channelNames';
import {displayAlerts} from './displayAlerts';

// The Notifications screen lists every message, so a failure of the system tray loses nothing.
const ignoreTrayError = () => {};

/** Feeds the PushChannel, the socket and the catch-up query into `displayAlerts`. */
export function useAlertDelivery() {
  const session = useSession();
  const device = useDevice();

  useEffect(() => void device.notifier.prepare(CHANNEL_NAMES).catch(ignoreTrayError), [device]);

  useEffect(
    () => device.push?.onMessage(message => displayAlerts(session, device, [message])),
    [session, device],
  );

  useLiveFrame('notification.new', message => {
    session.refresh(['notifications']);
    void displayAlerts(session, device, [message]);
  });

  useLiveFrame('notification.read', ({ids}) => {
    session.refresh(['notifications']);
    device.notifier.clearByIds(ids).catch(ignoreTrayError);
  });

  // The session also refetches this query on each reconnection.
  const {data: unread, dataUpdatedAt, refetch} = useRead(routes.getUnreadNotifications);
  useOnForeground(() => void refetch());
  useEffect(() => {
    if (unread) void displayAlerts(session, device, unread.recent);
  }, [session, device, unread, dataUpdatedAt]);
}
