import type {BagCounts, BagLine} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useDraft, useIsOnline, useSession} from '@/shared/auth';
import {countBags, getCountsByKey} from './counts';
import {useBagTypes} from './useBagTypes';

const BLANK: {counts: BagCounts; note: string} = {counts: {}, note: ''};
const NOT_SAVED = "We couldn't save this on your phone. Free some space and try again.";

export function useNewOrder() {
  const {outbox} = useSession();
  const toast = useToast();
  const isOnline = useIsOnline();
  const types = useBagTypes();
  const {draft, setDraft, clearDraft} = useDraft('bag-order', BLANK);

  const offered = (types.data ?? [])
    .filter(type => !type.retiredAt)
    .map(type => ({...type, count: draft.counts[type.key] ?? 0}));
  const lines = offered
    .filter(({count}) => count > 0)
    .map(({key, name, drawing, count}) => ({key, name, drawing, count}));

  return {
    types,
    offered,
    total: countBags(lines),
    note: draft.note,
    setNote: (note: string) => setDraft(old => ({...old, note})),
    setCount: (key: string, count: number) =>
      setDraft(old => ({...old, counts: {...old.counts, [key]: count}})),

    refill(pastLines: readonly BagLine[]) {
      setDraft(old => ({...old, counts: getCountsByKey(pastLines)}));
      const retiredLines = pastLines.filter(line => !offered.some(({key}) => key === line.key));
      if (retiredLines.length > 0) {
        toast(`No longer offered: ${retiredLines.map(({name}) => name).join(', ')}`, {
          tone: 'danger',
        });
      }
    },

    async submit() {
      try {
        await outbox.add({kind: 'bag-order', payload: {lines, note: draft.note.trim() || null}});
        clearDraft();
        toast(isOnline ? 'Order placed' : 'Order saved. It sends when you have a signal.');
      } catch {
        toast(NOT_SAVED, {tone: 'danger'});
      }
    },
  };
}
