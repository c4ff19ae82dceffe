import {ITEM_LABELS, countOf, type Inspection} from '@vanside/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/ui/text';
import {PhotoButton} from '@/entities/photo';
import {useFleetClock} from '@/shared/lib';
import type {ReportedDefect} from '../../model/useResolveDefect';
import {RESOLUTION_LABELS} from '../../model/words';

function DefectStatus({defect}: {defect: ReportedDefect}) {
  const {resolution, resolverName, resolvedAt, repeats} = defect;
  const clock = useFleetClock();

  if (resolution && resolvedAt) {
    return (
      <Text variant="small" tone="good">
        {RESOLUTION_LABELS[resolution]} · {resolverName} · {clock.timeOrDayOf(resolvedAt)}
      </Text>
    );
  }
  if (repeats === 0) return null;
  return (
    <Text variant="small" tone="danger">
      Reported {repeats + 1} times
    </Text>
  );
}

interface DefectSummaryProps {
  entry: Inspection['items'][number];
  defects: ReportedDefect[];
  /** Rendered under the note. */
  children: ReactNode;
}

export function DefectSummary({entry, defects, children}: DefectSummaryProps) {
  const {item, note, photoKeys} = entry;
  const defect = defects.find(candidate => candidate.item === item);
  const [firstPhotoKey] = photoKeys;

  return (
    <View className="flex-row items-center gap-3">
      {!!firstPhotoKey && (
        <PhotoButton
          source={firstPhotoKey}
          among={photoKeys}
          label={`${ITEM_LABELS[item]} photos`}
          className="h-[84px] w-[84px] rounded-control"
        />
      )}
      <View className="flex-1">
        {defects.length > 1 && <Text variant="label">{ITEM_LABELS[item]}</Text>}
        <Text numberOfLines={5}>{note}</Text>
        {photoKeys.length > 1 && <Text variant="small">{countOf(photoKeys.length, 'photo')}</Text>}
        {children}
        {defect && <DefectStatus defect={defect} />}
      </View>
    </View>
  );
}
