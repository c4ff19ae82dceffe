import {isOnlooker, sideOf, type Message, type Role, type Thread} from '@vanside/contract';
import {useEffect} from 'react';
import {holdThreadOnScreen} from '@/entities/message';
import {useMe, useSession} from '@/shared/auth';
import {useIsForeground} from '@/shared/lib/useIsForeground';
import {useIsShown} from '@/shared/navigation';
import {markThreadRead} from './readReceipts';
import {getSenderSide} from './timeline';

function findLastUnreadSeq(role: Role, thread: Thread, messages: Message[]): number | undefined {
  if (isOnlooker(role, thread.kind)) return undefined;
  const side = sideOf(role);
  const lastIncoming = messages.findLast(
    message => getSenderSide(message, thread.driverId) !== side,
  );
  return lastIncoming && lastIncoming.seq > thread[`${side}ReadSeq`] ? lastIncoming.seq : undefined;
}

/** Marks the thread read while it is focused, in the foreground and scrolled to its end. */
export function useReadReceipts(thread: Thread | undefined, messages: Message[], isAtEnd: boolean) {
  const session = useSession();
  const {role} = useMe();
  const isFocused = useIsShown();
  const isForeground = useIsForeground();
  const visibleThreadId = isFocused && isForeground ? thread?.id : undefined;
  const lastUnreadSeq = thread && findLastUnreadSeq(role, thread, messages);

  useEffect(() => {
    if (visibleThreadId) return holdThreadOnScreen(visibleThreadId);
  }, [visibleThreadId]);

  useEffect(() => {
    if (!visibleThreadId || !isAtEnd || !lastUnreadSeq) return;
    void markThreadRead(session, {threadId: visibleThreadId, seq: lastUnreadSeq});
  }, [session, visibleThreadId, isAtEnd, lastUnreadSeq]);
}
