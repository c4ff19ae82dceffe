import {
  isAwaitingSignature,
  routes,
  type DocumentRecord,
  type IssuedDocument,
} from '@vanside/contract';
import {useState} from 'react';
import {hasStatus, useRead} from '@/shared/api';
import {findCachedListItem} from '@/shared/api/findCachedListItem';
import {useMe, useSession} from '@/shared/auth';
import {useOfflineReadReceipt} from './readReceipt';

export type DocumentAction = 'sign' | 'decline' | 'withdraw';

/** True when the list has seen a signature or withdrawal that the cached `record` has not. */
function isRecordOutdated(record: DocumentRecord, listItem?: IssuedDocument) {
  return !!listItem && isAwaitingSignature(record) && !isAwaitingSignature(listItem);
}

function getAvailableActions(document: IssuedDocument, isDriver: boolean): DocumentAction[] {
  if (!isAwaitingSignature(document)) return [];
  if (!isDriver) return ['withdraw'];
  return document.declinedAt ? ['sign'] : ['decline', 'sign'];
}

export function useDocument(id: string) {
  const {queryClient} = useSession();
  const isDriver = useMe().role === 'Driver';
  const query = useRead(routes.getDocument, {params: {id}});
  const [selectedAction, setSelectedAction] = useState<DocumentAction>();

  const listItem = findCachedListItem(queryClient, routes.listDocuments, id);
  const record = query.data && !isRecordOutdated(query.data, listItem) ? query.data : undefined;
  const document = hasStatus(query.error, 404) ? undefined : (record ?? listItem);
  const actions = document ? getAvailableActions(document, isDriver) : [];
  useOfflineReadReceipt(id, actions.includes('sign') && !document?.openedAt);

  return {
    query: {...query, data: document},
    /** Adds `trail` and `sealMatches`. Undefined while only the list item is available. */
    record,
    isDriver,
    actions,
    /** Becomes undefined, which closes its sheet, as soon as the action is no longer available. */
    activeAction: actions.find(action => action === selectedAction),
    startAction: setSelectedAction,
    cancelAction: () => setSelectedAction(undefined),
  };
}
