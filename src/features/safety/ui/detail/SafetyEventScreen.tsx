import {canDisputeSafetyEvent} from '@vanside/contract';
import type {ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useFullScreen} from '../../model/useFullScreen';
import {useSafetyEvent} from '../../model/useSafetyEvent';
import {ClipPlayer} from '../player/ClipPlayer';
import {DisputeCard} from './DisputeCard';
import {DriverActions} from './DriverActions';
import {EventCard} from './EventCard';
import {DriverLinks, StaffLinks} from './EventLinks';
import {NoVideoCard} from './NoVideoCard';
import {StaffActions} from './StaffActions';

export function SafetyEventScreen({id}: ScreenParams['SafetyEvent']) {
  const {query, event, title, subtitle, isStaff, hasCameras, clipSource} = useSafetyEvent(id);
  const {isFullScreen, toggleFullScreen} = useFullScreen(clipSource !== null);
  const Actions = isStaff ? StaffActions : DriverActions;
  const hasActions = event && !isFullScreen && (isStaff || canDisputeSafetyEvent(event));

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onRefresh={query.refetch}
      top={
        event &&
        clipSource && (
          <ClipPlayer
            source={clipSource}
            eventSeconds={event.clipOffsetSeconds}
            isFullScreen={isFullScreen}
            onToggleFullScreen={toggleFullScreen}
          />
        )
      }
      footer={hasActions && <Actions event={event} />}>
      {/* Unmounted in full screen, so that a screen reader cannot reach it behind the player. */}
      {!isFullScreen && (
        <QueryView query={query}>
          {loadedEvent => (
            <>
              {hasCameras && !clipSource && <NoVideoCard event={loadedEvent} />}
              <DisputeCard event={loadedEvent} isStaff={isStaff} />
              <EventCard event={loadedEvent} isStaff={isStaff} />
              {isStaff ? <StaffLinks event={loadedEvent} /> : <DriverLinks event={loadedEvent} />}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
