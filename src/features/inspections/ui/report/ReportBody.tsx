import {
  ITEM_LABELS,
  countOf,
  hasFailed,
  type InspectionItem,
  type ItemResult,
} from '@vanside/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Card} from '@/components/ui/card';
import {Fact} from '@/components/ui/fact';
import {Text} from '@/components/ui/text';
import {PhotoButton, type PhotoSource} from '@/entities/photo';
import {milesInWords} from '../../model/words';
import {CheckedVan} from '../CheckedVan';

interface Entry {
  item: InspectionItem;
  result: ItemResult;
  note: string | null;
  photos: readonly PhotoSource[];
}

const RESULT_BADGES = {
  Pass: {tone: 'good', icon: Check},
  Fail: {tone: 'danger', icon: X},
} as const;

function ResultRow({item, result}: Entry) {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Text variant="strong" className="flex-1">
        {ITEM_LABELS[item]}
      </Text>
      <Badge label={result} {...RESULT_BADGES[result]} />
    </View>
  );
}

interface ReportBodyProps {
  odometer: number;
  entries: readonly Entry[];
  /** Renders the resolution state of a failed item. */
  renderOutcome?: (item: InspectionItem) => ReactNode;
  /** Rendered between the failed items and the passed items. */
  children?: ReactNode;
}

/** What the driver reported, read-only, with the failed items first. */
export function ReportBody({odometer, entries, renderOutcome, children}: ReportBodyProps) {
  const failed = entries.filter(hasFailed);
  const passed = entries.filter(entry => !hasFailed(entry));

  return (
    <>
      <Card className="flex-row items-center gap-5">
        <View className="flex-1">
          <CheckedVan items={entries} />
        </View>
        <View className="flex-1 gap-2">
          <Fact
            label="Result"
            value={failed.length > 0 ? `${countOf(failed.length, 'item')} failed` : 'All passed'}
          />
          <Fact label="Odometer" value={milesInWords(odometer)} />
        </View>
      </Card>
      {failed.map(entry => (
        <Card key={entry.item}>
          <ResultRow {...entry} />
          <Text>{entry.note}</Text>
          <View className="flex-row flex-wrap gap-2.5">
            {entry.photos.map((photo, index) => (
              <PhotoButton
                key={index}
                source={photo}
                among={entry.photos}
                label={`${ITEM_LABELS[entry.item]} photo ${index + 1}`}
                className="h-24 w-24 rounded-control"
              />
            ))}
          </View>
          {renderOutcome?.(entry.item)}
        </Card>
      ))}
      {children}
      {passed.length > 0 && (
        <Card divided>
          {passed.map(entry => (
            <ResultRow key={entry.item} {...entry} />
          ))}
        </Card>
      )}
    </>
  );
}
