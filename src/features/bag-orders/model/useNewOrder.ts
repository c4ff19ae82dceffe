import {totalBags, type BagCounts, type BagLine} from '@vanside/contract';
import {useToast} from '@/components/ui/toast';
import {useDraft, useSession} from '@/shared/auth';
import {countsOf} from './courier';
import {useBagTypes} from './useBagTypes';

const BLANK: {counts: BagCounts; note: string} = {counts: {}, note: ''};
const NOT_SAVED = "We couldn't save this on your phone. Free some space and try again.";

export function useNewOrder() {
  const {outbox} = useSession();
  const toast = useToast();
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
    total: totalBags(countsOf(lines)),
    note: draft.note,
    setNote: (note: string) => setDraft(old => ({...old, note})),
    setCount: (key: string, count: number) =>
      setDraft(old => ({...old, counts: {...old.counts, [key]: count}})),

    refill(past: readonly BagLine[]) {
      setDraft(old => ({...old, counts: countsOf(past)}));
      const gone = past.filter(line => !offered.some(({key}) => key === line.key));
      if (gone.length > 0) {
        toast(`No longer offered: ${gone.map(({name}) => name).join(', ')}`, {tone: 'danger'});
      }
    },

    async submit() {
      try {
        await outbox.add({kind: 'bag-order', payload: {lines, note: draft.note.trim() || null}});
        clearDraft();
        toast('Order placed');
      } catch {
        toast(NOT_SAVED, {tone: 'danger'});
      }
    },
  };
}
