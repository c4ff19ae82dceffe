import {DOCUMENT_KIND_NAMES, isAwaitingSignature, type IssuedDocument} from '@vanside/contract';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import FileX from 'lucide-react-native/icons/file-x';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {useNavigate} from '@/shared/navigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {useOwnDocuments} from '../../model/ownDocuments';
import {useAbsoluteDates} from '../../model/useAbsoluteDates';
import {DocumentBadge} from '../DocumentBadge';

const SECTIONS = ['Pending', 'Signed', 'Withdrawn'] as const;

const SECTION_TILES = {
  Pending: {icon: FilePen, tone: 'caution'},
  Signed: {icon: FileCheck, tone: 'good'},
  Withdrawn: {icon: FileX, tone: 'neutral'},
} as const;

const getSection = ({status, withdrawnAt}: IssuedDocument) => (withdrawnAt ? 'Withdrawn' : status);

const sortBySection = (documents: IssuedDocument[]) =>
  SECTIONS.flatMap(section => documents.filter(document => getSection(document) === section));

function OwnDocumentRow({document}: {document: IssuedDocument}) {
  const {id, kind, createdAt, dueDate} = document;
  const {open} = useNavigate();
  const {formatDate, formatInstantDate} = useAbsoluteDates();
  return (
    <ListRow
      leading={<IconTile {...SECTION_TILES[getSection(document)]} />}
      title={DOCUMENT_KIND_NAMES[kind]}
      subtitle={`Issued ${formatInstantDate(createdAt)}`}
      trailing={<DocumentBadge document={document} />}
      onPress={() => open('Document', {id})}>
      {!!dueDate && isAwaitingSignature(document) && (
        <Text variant="label" tone="caution">
          Due {formatDate(dueDate)}
        </Text>
      )}
    </ListRow>
  );
}

export function OwnDocuments() {
  const query = useOwnDocuments();
  const pendingCount = query.items.filter(isAwaitingSignature).length;

  return (
    <Screen
      title="Documents"
      subtitle={pendingCount > 0 ? `${pendingCount} to sign` : undefined}
      scroll={false}>
      <ItemList
        items={sortBySection(query.items)}
        query={query}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        keyOf={({id}) => id}
        sectionOf={getSection}
        renderItem={document => <OwnDocumentRow document={document} />}
        empty={
          <EmptyState
            icon={FileCheck}
            tone="good"
            title="Nothing to sign"
            message="If your fleet sends you a document, you'll get a notification and find it here."
          />
        }
      />
    </Screen>
  );
}
