import type {Thread} from '@vanside/contract';
import type {ThreadAddress} from '@/entities/message';
import {useMe} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {isDraftEmpty, useMessageDraft} from './draft';
import {formatExcerpt, formatQueuedPreview, formatThreadPreview} from './format';
import {getMatchSeq} from './inboxFilters';
import {useQueuedMessages} from './useThreads';

interface ThreadPreview {
  text?: string;
  time?: string;
  hasPhoto?: boolean;
}

/** By priority: search match, outbox item, unread message, draft, last message. */
export function useThreadPreview(address: ThreadAddress, thread?: Thread): ThreadPreview {
  const userId = useMe().id;
  const clock = useFleetClock();
  const outboxItem = useQueuedMessages(address).at(-1);
  const {draft} = useMessageDraft(address);
  const isSearchMatch = !!thread && getMatchSeq(thread) !== undefined;

  if (outboxItem && !isSearchMatch) {
    return {
      text: formatQueuedPreview(outboxItem),
      time: clock.timeOrDayOf(outboxItem.queuedAt),
      hasPhoto: outboxItem.photos.length > 0,
    };
  }
  if (!isDraftEmpty(draft) && !isSearchMatch && !thread?.unreadCount) {
    return {text: `Draft: ${formatExcerpt(draft.body)}`, hasPhoto: !!draft.photo};
  }
  if (!thread?.preview) return {};
  return {
    text: formatThreadPreview(thread, userId),
    time: clock.timeOrDayOf(thread.preview.sentAt),
    hasPhoto: thread.preview.hasPhoto,
  };
}
