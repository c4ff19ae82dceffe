import type {Person} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {SectionTitle} from '@/components/ui/section-title';
import {useNavigate, type Destination} from '@/shared/navigation';

interface RecordLink {
  title: string;
  icon: LucideIcon;
  to: Destination;
}

function linksOf({id, role}: Person): RecordLink[] {
  const changes: RecordLink = {
    title: 'Change log',
    icon: ScrollText,
    to: ['ChangeLog', {personId: id}],
  };
  if (role !== 'Driver') return [changes];
  return [
    {title: 'Scores', icon: Gauge, to: ['DriverScore', {driverId: id}]},
    {title: 'Documents', icon: FileText, to: ['DocumentList', {driverId: id}]},
    {title: 'Inspections', icon: ClipboardCheck, to: ['InspectionHistory', {driverId: id}]},
    {title: 'Safety events', icon: ShieldCheck, to: ['SafetyEvents', {driverId: id}]},
    changes,
  ];
}

export function RecordLinks({person}: {person: Person}) {
  const {open} = useNavigate();
  return (
    <>
      <SectionTitle title="Records" />
      <Card divided>
        {linksOf(person).map(({title, icon, to}) => (
          <ListRow
            key={title}
            chevron
            leading={<IconTile icon={icon} />}
            title={title}
            onPress={() => open(...to)}
          />
        ))}
      </Card>
    </>
  );
}
