import type {Message} from '@vanside/contract';
import type {Session} from '@/shared/auth';
import {addToHistory, ensureMessageCached} from './history';
import {flushReadReceipts} from './readReceipts';

// Both operations below run again after the next reconnect.
const ignoreError = () => {};

/** Applies socket events to the cached threads. Returns the unsubscribe function. */
export function subscribeToThreadEvents(session: Session): () => void {
  function handleNewMessage(message: Message) {
    addToHistory(session, message.threadId, [message]);
    ensureMessageCached(session, message.threadId, message.id).catch(ignoreError);
    session.refresh(['threads']);
  }

  function handleReady() {
    flushReadReceipts(session).catch(ignoreError);
  }

  const subscriptions = [
    session.live.on('message.new', handleNewMessage),
    session.live.on('ready', handleReady),
  ];
  if (session.live.isReady()) handleReady();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
