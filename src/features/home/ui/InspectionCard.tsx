import {countOf, type Today} from '@vanside/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {Badge} from '@/components/ui/badge';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {useStoredInspectionDraft} from '@/entities/inspection';
import {useNavigate} from '@/shared/navigation';
import {useInspectionStatus} from '../model/useInspectionStatus';

interface InspectionCardProps {
  /** Undefined when offline with no cached response. An inspection can still be started. */
  day?: Today;
  isAbsent: boolean;
}

export function InspectionCard({day, isAbsent}: InspectionCardProps) {
  const {open} = useNavigate();
  const {label, tone, detail} = useInspectionStatus(day?.inspection);
  const {draft, isExpired} = useStoredInspectionDraft();
  const isDue = label === 'Due';
  if (isDue && isAbsent && !day?.assignment) return null;

  return (
    <Card aria-label="Vehicle inspection">
      <ListRow
        leading={<IconTile icon={ClipboardCheck} tone={tone} />}
        title="Vehicle inspection"
        subtitle={detail}
        trailing={<Badge label={label} tone={tone} />}
        onPress={isDue ? undefined : () => open('Inspection')}
      />
      {isDue && !!day?.vanDefects && (
        <Banner
          tone="caution"
          message={`Your van has ${countOf(day.vanDefects, 'open defect')}.`}
        />
      )}
      {isDue && (
        <Button
          size="medium"
          variant={day?.assignment ? 'primary' : 'outline'}
          label={draft && !isExpired ? 'Continue inspection' : 'Start inspection'}
          onPress={() => open('Inspection')}
        />
      )}
    </Card>
  );
}
