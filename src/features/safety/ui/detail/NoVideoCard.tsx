import type {SafetyEventDetail} from '@vanside/contract';
import VideoOff from 'lucide-react-native/icons/video-off';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';

function describeMissingClip({isClipPending, clipError}: SafetyEventDetail) {
  if (isClipPending) return "One is on its way from the camera, and will show here when it's in.";
  return clipError && `We couldn't copy the clip. ${clipError}`;
}

export function NoVideoCard({event}: {event: SafetyEventDetail}) {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={VideoOff} tone="neutral" />}
        title="No video for this event."
        subtitle={describeMissingClip(event)}
      />
    </Card>
  );
}
