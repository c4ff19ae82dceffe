import {isStaff, itemsInWords, routes, type Inspection} from '@vanside/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import {Badge} from '@/components/ui/badge';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {usePages} from '@/shared/api';
import {useMe} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {useNavigate, type ScreenParams} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {useVan} from '../model/useVan';
import {milesInWords, vanInWords} from '../model/words';
import {VanNotices} from './VanNotices';

function getStatus({defects, hasOpenDefects}: Inspection) {
  if (hasOpenDefects) return {label: 'Open', tone: 'danger', icon: TriangleAlert} as const;
  if (defects.length > 0) return {label: 'Resolved', tone: 'info', icon: Wrench} as const;
  return {label: 'Passed', tone: 'good', icon: ClipboardCheck} as const;
}

export function InspectionHistoryScreen({
  driverId,
  vanId,
  date,
}: ScreenParams['InspectionHistory']) {
  const inspections = usePages(routes.listInspections, {query: {driverId, vanId, date}});
  const forStaff = isStaff(useMe().role);
  const van = useVan(vanId);
  const clock = useFleetClock();
  const {open} = useNavigate();

  function renderRow(inspection: Inspection) {
    const {label, tone, icon} = getStatus(inspection);
    const failed = itemsInWords(inspection.defects.map(({item}) => item));
    const details = [
      forStaff && !driverId && inspection.driverName,
      !vanId && inspection.vanId,
      milesInWords(inspection.odometer),
    ];
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={clock.day(inspection.date, 'ddd, MMM D')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Badge label={label} tone={tone} />}
        onPress={() => open('InspectionReport', {id: inspection.id})}>
        {!!failed && (
          <Text variant="small" tone={tone}>
            {failed}
          </Text>
        )}
      </ListRow>
    );
  }

  const subtitleParts = [
    vanId && 'Past inspections',
    driverId && inspections.items[0]?.driverName,
    date && clock.day(date),
  ];

  return (
    <Screen
      title={vanId ? vanInWords(vanId) : 'Past inspections'}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      scroll={false}>
      <PagedList
        query={inspections}
        keyOf={inspection => inspection.id}
        renderItem={renderRow}
        header={!!van?.defects.length && <VanNotices van={van} />}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={date ? 'No inspections that day' : 'No inspections yet'}
            message="Each day's report will be listed here."
          />
        }
      />
    </Screen>
  );
}
