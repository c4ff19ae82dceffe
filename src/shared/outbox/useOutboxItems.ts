import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useSession} from '@/shared/auth/contexts';
import type {OutboxItem, OutboxKind} from './items';

/** Unsent work, oldest first: of one kind, or all of it. */
export function useOutboxItems<Kind extends OutboxKind>(kind?: Kind): OutboxItem<Kind>[] {
  const isWanted = (item: OutboxItem): item is OutboxItem<Kind> => !kind || item.kind === kind;
  return useStore(
    useSession().outbox.view,
    useShallow(({items}) => items.filter(isWanted)),
  );
}
