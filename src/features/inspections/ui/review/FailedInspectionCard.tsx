import {countOf, hasFailed, itemsInWords, type Inspection} from '@vanside/contract';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import type {DefectToResolve} from '../../model/useResolveDefect';
import {milesInWords, vanInWords} from '../../model/words';
import {DefectSummary} from './DefectSummary';

function InspectionMetadata({inspection}: {inspection: Inspection}) {
  const {odometer, location, arrivedLate, createdAt} = inspection;
  const clock = useFleetClock();
  return (
    <View>
      <Text variant="small">
        {milesInWords(odometer)} · {location ? 'location recorded' : 'no location'}
      </Text>
      {arrivedLate && (
        <Text variant="small" tone="caution">
          Arrived late · {clock.timeOrDayOf(createdAt)}
        </Text>
      )}
    </View>
  );
}

interface FailedInspectionCardProps {
  inspection: Inspection;
  onResolve: (selection: DefectToResolve) => void;
}

export function FailedInspectionCard({inspection, onResolve}: FailedInspectionCardProps) {
  const {id, driverId, driverName, vanId, hasOpenDefects} = inspection;
  const clock = useFleetClock();
  const {open} = useNavigate();

  const failedEntries = inspection.items.filter(hasFailed);
  const hasSingleFailure = failedEntries.length === 1;
  const failedItemsLabel = itemsInWords(failedEntries.map(({item}) => item));
  const metadata = <InspectionMetadata inspection={inspection} />;

  const openReport = () => open('InspectionReport', {id});

  /** With several open defects, the report screen offers a Resolve button for each. */
  function startResolution() {
    const [defect, ...otherDefects] = inspection.defects.filter(({resolution}) => !resolution);
    if (defect && otherDefects.length === 0) onResolve({inspection, defect});
    else openReport();
  }

  function openThread() {
    const draft = `About the ${failedItemsLabel.toLowerCase()} on ${vanId ?? 'your van'}: `;
    open('Thread', {driverId, driverName, kind: 'Dispatch', draft});
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={driverName} />}
        title={vanInWords(vanId)}
        subtitle={`${driverName} · ${clock.timeOrDayOf(inspection.performedAt)}`}
        trailing={
          <Badge
            tone={hasOpenDefects ? 'danger' : 'neutral'}
            label={hasSingleFailure ? failedItemsLabel : countOf(failedEntries.length, 'fail')}
          />
        }
        onPress={openReport}
      />
      {failedEntries.map(entry => (
        <DefectSummary key={entry.item} defects={inspection.defects} entry={entry}>
          {hasSingleFailure && metadata}
        </DefectSummary>
      ))}
      {!hasSingleFailure && metadata}
      {hasOpenDefects && (
        <View className="flex-row gap-3">
          <Button
            className="flex-1"
            size="medium"
            variant="outline"
            label="Message"
            aria-label={`Message ${driverName}`}
            onPress={openThread}
          />
          <Button
            className="flex-1"
            size="medium"
            label="Resolve"
            aria-label={`Resolve ${failedItemsLabel.toLowerCase()} on ${vanId ?? 'this van'}`}
            onPress={startResolution}
          />
        </View>
      )}
    </>
  );
}
