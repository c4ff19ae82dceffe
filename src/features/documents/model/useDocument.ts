import {isAwaitingSignature, routes, type IssuedDocument} from '@vanside/contract';
import {useState} from 'react';
import {applyListFallback, findCachedListItem, useRead} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useOfflineReadReceipt} from './readReceipt';

export type DocumentAction = 'sign' | 'decline' | 'withdraw';

function getAvailableActions(document: IssuedDocument, isDriver: boolean): DocumentAction[] {
  if (!isAwaitingSignature(document)) return [];
  if (!isDriver) return ['withdraw'];
  return document.declinedAt ? ['sign'] : ['decline', 'sign'];
}

export function useDocument(id: string) {
  const {queryClient} = useSession();
  const isDriver = useMe().role === 'Driver';
  const query = applyListFallback(
    useRead(routes.getDocument, {params: {id}}),
    findCachedListItem(queryClient, routes.listDocuments, id),
    isAwaitingSignature,
  );
  const [selectedAction, setSelectedAction] = useState<DocumentAction>();

  const {data: document, detail: record} = query;
  const actions = document ? getAvailableActions(document, isDriver) : [];
  useOfflineReadReceipt(id, actions.includes('sign') && !document?.openedAt);

  return {
    query,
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
