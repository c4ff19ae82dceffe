import type {Thread} from '@vanside/contract';
import {useMemo} from 'react';
import type {ThreadAddress} from '@/entities/message';
import {useMe} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {buildTimeline, type TimelineRow} from './timeline';
import {useHistory} from './useHistory';
import {useReadReceipts} from './useReadReceipts';
import {useScrollPosition} from './useScrollPosition';
import {useQueuedMessages} from './useThreads';

function findRowIndex(rows: TimelineRow[], seq: number): number | undefined {
  const index = rows.findIndex(row => row.type === 'bubble' && row.message?.seq === seq);
  return index < 0 ? undefined : index;
}

export type Conversation = ReturnType<typeof useConversation>;

export function useConversation(address: ThreadAddress, thread?: Thread, matchSeq?: number) {
  const me = useMe();
  const clock = useFleetClock();
  const history = useHistory(thread?.id, matchSeq);
  const {messages} = history;
  const outboxItems = useQueuedMessages(address);
  const rows = useMemo(
    () => buildTimeline({me, clock, thread, messages, outboxItems}),
    [me, clock, thread, messages, outboxItems],
  );
  const matchIndex = matchSeq ? findRowIndex(rows, matchSeq) : undefined;
  const scroll = useScrollPosition(messages, matchIndex !== undefined);
  useReadReceipts(thread, messages, scroll.isAtEnd);

  return {rows, history, scroll, matchIndex};
}
