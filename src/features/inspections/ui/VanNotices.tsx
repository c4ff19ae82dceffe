import {ITEM_LABELS, type Van} from '@vanside/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import {Banner} from '@/components/ui/banner';
import {useFleetClock} from '@/shared/lib';
import {RESOLUTION_LABELS} from '../model/words';

/** A van's open defects, then what was resolved since it was last inspected. */
export function VanNotices({van: {defects}}: {van: Van}) {
  const clock = useFleetClock();
  const open = defects.filter(defect => !defect.resolution);

  return (
    <>
      {[...new Set(open.map(({item}) => item))].map(item => (
        <Banner
          key={item}
          tone="caution"
          title={`Open defect: ${ITEM_LABELS[item]}`}
          message={open
            .filter(defect => defect.item === item)
            .map(({note, reportedAt}) => `${clock.dayOf(reportedAt)}: ${note}`)
            .join('\n')}
        />
      ))}
      {defects.map(
        ({id, item, note, resolution, resolutionNote, resolvedAt}) =>
          resolution &&
          resolvedAt && (
            <Banner
              key={id}
              tone="good"
              icon={Wrench}
              title={`${RESOLUTION_LABELS[resolution]}: ${ITEM_LABELS[item]}`}
              message={`${clock.dayOf(resolvedAt)}: ${resolutionNote ?? note}`}
            />
          ),
      )}
    </>
  );
}
