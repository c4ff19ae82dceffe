import {ITEM_LABELS, countOf, hasFailed, itemsInWords, type Inspection} from '@vanside/contract';
import {View} from 'react-native';
import {Avatar} from '@/components/ui/avatar';
import {Badge} from '@/components/ui/badge';
import {Button} from '@/components/ui/button';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {PhotoButton} from '@/entities/photo';
import {useFleetClock} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import type {DefectToResolve} from '../../model/useResolveDefect';
import {RESOLUTION_LABELS, milesInWords, vanInWords} from '../../model/words';

function Fault({inspection, entry}: {inspection: Inspection; entry: Inspection['items'][number]}) {
  const {item, note, photoKeys} = entry;
  const {defects} = inspection;
  const {resolution, resolverName, repeats} = defects.find(defect => defect.item === item) ?? {};
  const [cover] = photoKeys;

  return (
    <View className="flex-row items-center gap-3">
      {!!cover && (
        <PhotoButton
          source={cover}
          among={photoKeys}
          label={`${ITEM_LABELS[item]} photos`}
          className="h-[84px] w-[84px] rounded-control"
        />
      )}
      <View className="flex-1">
        {defects.length > 1 && <Text variant="label">{ITEM_LABELS[item]}</Text>}
        <Text numberOfLines={3}>{note}</Text>
        {photoKeys.length > 1 && <Text variant="small">{countOf(photoKeys.length, 'photo')}</Text>}
        {resolution ? (
          <Text variant="small" tone="good">
            {RESOLUTION_LABELS[resolution]} · {resolverName}
          </Text>
        ) : (
          !!repeats && (
            <Text variant="small" tone="danger">
              Reported {repeats + 1} times
            </Text>
          )
        )}
      </View>
    </View>
  );
}

interface FailedInspectionCardProps {
  inspection: Inspection;
  onResolve: (chosen: DefectToResolve) => void;
}

export function FailedInspectionCard({inspection, onResolve}: FailedInspectionCardProps) {
  const {id, driverId, driverName, vanId, hasOpenDefects} = inspection;
  const clock = useFleetClock();
  const {open} = useNavigate();

  const faults = inspection.items.filter(hasFailed);
  const failed = itemsInWords(faults.map(({item}) => item));
  const [defect, another] = inspection.defects.filter(({resolution}) => !resolution);
  const facts = [
    milesInWords(inspection.odometer),
    inspection.location ? 'location recorded' : 'no location',
    inspection.arrivedLate && 'arrived late',
  ];

  const openReport = () => open('InspectionReport', {id});
  const resolve = () => (defect && !another ? onResolve({inspection, defect}) : openReport());
  function message() {
    const draft = `About the ${failed.toLowerCase()} on ${vanId ?? 'your van'}: `;
    open('Thread', {driverId, kind: 'Dispatch', draft});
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
            label={faults.length > 1 ? countOf(faults.length, 'fail') : failed}
          />
        }
        onPress={openReport}
      />
      {faults.map(entry => (
        <Fault key={entry.item} inspection={inspection} entry={entry} />
      ))}
      <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
      {hasOpenDefects && (
        <View className="flex-row gap-3">
          <Button
            className="flex-1"
            size="medium"
            variant="outline"
            label="Message"
            onPress={message}
          />
          <Button className="flex-1" size="medium" label="Resolve" onPress={resolve} />
        </View>
      )}
    </>
  );
}
