import {getSafetyEventType, type SafetyEventDetail} from '@vanside/contract';
import {Badge} from '@/components/ui/badge';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {TextSection} from '@/shared/ui/TextSection';
import {formatAssignment} from '../../model/formatting';
import {SEVERITY_TONES, TYPE_ICONS} from '../appearance';
import {StateLabel} from '../StateLabel';

export function EventCard({event, isStaff}: {event: SafetyEventDetail; isStaff: boolean}) {
  const {key, label, tip} = getSafetyEventType(event.type);
  const tone = event.dismissedAt ? 'neutral' : SEVERITY_TONES[event.severity];
  return (
    <Card divided>
      <ListRow
        leading={<IconTile icon={TYPE_ICONS[key]} tone={tone} />}
        title={label}
        subtitle={formatAssignment(event)}
        trailing={<Badge label={event.severity} tone={tone} />}>
        {event.state === 'Reviewed' && !isStaff && <StateLabel state={event.state} />}
      </ListRow>
      {!!event.description && <TextSection title="What was recorded" text={event.description} />}
      {!event.dismissedAt && (
        <TextSection title={isStaff ? 'Tip shown to the driver' : 'Next time'} text={tip} />
      )}
    </Card>
  );
}
