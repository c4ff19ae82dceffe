import {getSafetyEventType, type SafetyEvent} from '@vanside/contract';
import Video from 'lucide-react-native/icons/video';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Icon} from '@/components/ui/icon';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {formatEventTime} from '../../model/formatting';
import {SEVERITY_TONES, TYPE_ICONS} from '../appearance';
import {StateLabel} from '../StateLabel';

export function EventRow({event, showDriver}: {event: SafetyEvent; showDriver?: boolean}) {
  const clock = useFleetClock();
  const {open} = useNavigate();
  const {key, label} = getSafetyEventType(event.type);
  const tone = event.dismissedAt ? 'neutral' : SEVERITY_TONES[event.severity];

  return (
    <ListRow
      leading={<IconTile icon={TYPE_ICONS[key]} tone={tone} />}
      title={label}
      subtitle={
        showDriver
          ? `${event.driverName} · ${clock.timeOrDayOf(event.occurredAt)}`
          : formatEventTime(event, clock)
      }
      trailing={<Badge label={event.severity} tone={tone} />}
      onPress={() => open('SafetyEvent', {id: event.id})}>
      <View className="flex-row flex-wrap gap-x-3">
        <StateLabel state={event.state} />
        {!!event.videoUrl && (
          <View className="flex-row items-center gap-1 pt-0.5">
            <Icon as={Video} size={14} tone="muted" />
            <Text variant="tag">Video</Text>
          </View>
        )}
      </View>
    </ListRow>
  );
}
