import {getSafetyEventType, isStaff, routes} from '@vanside/contract';
import {hasStatus, useRead} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {formatEventTime} from './formatting';

export function useSafetyEvent(id: string) {
  const {api} = useSession();
  const {role, fleet} = useMe();
  const clock = useFleetClock();
  const query = useRead(routes.getSafetyEvent, {params: {id}});
  // A 404 means that the event was reassigned or deleted, so the cached copy must not show.
  const event = hasStatus(query.error, 404) ? undefined : query.data;
  const driverPrefix = isStaff(role) ? `${event?.driverName} · ` : '';

  return {
    query: {...query, data: event},
    event,
    title: event ? getSafetyEventType(event.type).label : 'Safety event',
    subtitle: event && driverPrefix + formatEventTime(event, clock),
    isStaff: isStaff(role),
    hasCameras: fleet.cameraIntegration,
    fetchVideoUrl: async () => (await api.call(routes.getSafetyEvent, {params: {id}})).videoUrl,
  };
}
