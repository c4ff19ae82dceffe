import type {DocumentFilter, IssuedDocument} from '@vanside/contract';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {Avatar} from '@/components/ui/avatar';
import {ChipGroup} from '@/components/ui/chip';
import {Fab} from '@/components/ui/fab';
import {IconButton} from '@/components/ui/icon-button';
import {ListRow} from '@/components/ui/list-row';
import {DriverSheet} from '@/entities/person';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {SHORT_KIND_LABELS} from '../../model/kindLabels';
import {useAbsoluteDates} from '../../model/useAbsoluteDates';
import {useFleetDocuments} from '../../model/useFleetDocuments';
import {DocumentBadge} from '../DocumentBadge';
import {OpenedIndicator} from '../OpenedIndicator';

function FleetDocumentRow({document}: {document: IssuedDocument}) {
  const {id, driverName, kind, createdAt, openedAt} = document;
  const {open} = useNavigate();
  const {formatInstantDate} = useAbsoluteDates();
  return (
    <ListRow
      leading={<Avatar name={driverName} />}
      title={driverName}
      subtitle={`${SHORT_KIND_LABELS[kind]} · ${formatInstantDate(createdAt)}`}
      trailing={<DocumentBadge document={document} />}
      onPress={() => open('Document', {id})}>
      <OpenedIndicator openedAt={openedAt} />
    </ListRow>
  );
}

function NoDocuments({filter}: {filter?: DocumentFilter}) {
  return filter ? (
    <EmptyState
      icon={FilePen}
      title={`No ${filter} documents`}
      message="Choose All to see the rest."
    />
  ) : (
    <EmptyState
      icon={FilePen}
      title="No documents yet"
      message="Tap + to issue a write-up or a corrective action plan."
    />
  );
}

export function FleetDocuments({driverId}: {driverId?: string}) {
  const {query, filterOptions, filter, setFilter, driverName} = useFleetDocuments(driverId);
  const {open} = useNavigate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Screen
      title="Documents"
      subtitle={driverId ? driverName : 'Write-ups and action plans'}
      scroll={false}
      actions={
        !driverId && (
          <IconButton
            variant="header"
            icon={Search}
            label="Find a driver's documents"
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
      fab={
        <Fab icon={Plus} label="Issue document" onPress={() => open('IssueDocument', {driverId})} />
      }>
      <PagedList
        query={query}
        keyOf={({id}) => id}
        header={
          <ChipGroup label="Show" options={filterOptions} value={filter} onChange={setFilter} />
        }
        renderItem={document => <FleetDocumentRow document={document} />}
        empty={<NoDocuments filter={filter} />}
      />
      <DriverSheet
        open={isPickerOpen}
        includeInactive
        title="Whose documents?"
        onClose={() => setIsPickerOpen(false)}
        onPick={({id}) => open('DocumentList', {driverId: id})}
      />
    </Screen>
  );
}
