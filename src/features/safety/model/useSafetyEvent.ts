import {getSafetyEventType, isStaff, routes, type SafetyEvent} from '@vanside/contract';
import {useRead} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {formatEventTime} from './formatting';
import type {SignedUrl} from './useClipSource';

function getSignedUrl({videoUrl, videoUrlExpiresAt}: SafetyEvent): SignedUrl | null {
  return videoUrl && videoUrlExpiresAt ? {url: videoUrl, expiresAt: videoUrlExpiresAt} : null;
}

export function useSafetyEvent(id: string) {
  const {api} = useSession();
  const {role, fleet} = useMe();
  const clock = useFleetClock();
  const query = useRead(routes.getSafetyEvent, {params: {id}});
  const event = query.data;
  const initialUrl = event && fleet.cameraIntegration ? getSignedUrl(event) : null;
  const driverPrefix = isStaff(role) ? `${event?.driverName} · ` : '';

  return {
    query,
    event,
    title: event ? getSafetyEventType(event.type).label : 'Safety event',
    subtitle: event && driverPrefix + formatEventTime(event, clock),
    isStaff: isStaff(role),
    hasCameras: fleet.cameraIntegration,
    clipSource: initialUrl && {
      initialUrl,
      fetchUrl: async () => getSignedUrl(await api.call(routes.getSafetyEvent, {params: {id}})),
      getServerTimeMs: clock.now,
    },
  };
}
