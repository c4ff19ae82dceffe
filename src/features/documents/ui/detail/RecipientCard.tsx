import type {IssuedDocument} from '@vanside/contract';
import {Avatar} from '@/components/ui/avatar';
import {Card} from '@/components/ui/card';
import {ListRow} from '@/components/ui/list-row';
import {OpenedIndicator} from '../OpenedIndicator';

export function RecipientCard({document: {driverName, openedAt}}: {document: IssuedDocument}) {
  return (
    <Card>
      <ListRow leading={<Avatar name={driverName} />} title={driverName}>
        <OpenedIndicator openedAt={openedAt} />
      </ListRow>
    </Card>
  );
}
