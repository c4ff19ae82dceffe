import type {Inspection} from '@vanside/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {Chip} from '@/components/ui/chip';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {useFailedInspections} from '../../model/useFailedInspections';
import type {DefectToResolve} from '../../model/useResolveDefect';
import {FailedInspectionCard} from './FailedInspectionCard';
import {FilterChips} from './FilterChips';
import {ResolveSheet} from './ResolveSheet';

const sectionOf = ({hasOpenDefects}: Inspection) => (hasOpenDefects ? '' : 'Resolved');

export function InspectionsPanel() {
  const {inspections, filters, filter, isFiltered, clearFilters} = useFailedInspections();
  const [selection, setSelection] = useState<DefectToResolve>();
  const {open} = useNavigate();

  const empty = isFiltered ? (
    <EmptyState
      icon={Search}
      title="No failed inspections match"
      message="History also lists the ones that passed."
      action={{label: 'Clear filters', onPress: clearFilters}}
    />
  ) : (
    <EmptyState
      icon={ClipboardCheck}
      title="No failed inspections"
      message="When a driver fails an item, the report appears here at once."
    />
  );

  return (
    <>
      <PagedList
        query={inspections}
        layout="cards"
        keyOf={inspection => inspection.id}
        sectionOf={sectionOf}
        header={
          <FilterChips filters={filters} onChange={filter}>
            <Chip
              outlined
              label="History"
              onPress={() =>
                open('InspectionHistory', {
                  driverId: filters.driver?.id,
                  vanId: filters.vanId,
                  date: filters.date,
                })
              }
            />
          </FilterChips>
        }
        empty={empty}
        renderItem={inspection => (
          <FailedInspectionCard inspection={inspection} onResolve={setSelection} />
        )}
      />
      {selection && <ResolveSheet {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}
