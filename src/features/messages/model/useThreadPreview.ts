import {useQuery} from '@tanstack/react-query';
import type {Thread} from '@vanside/contract';
import type {ThreadAddress} from '@/entities/message';
import {readDraft, useMe, useSession} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {useIsShown} from '@/shared/navigation';
import {getDraftName, isDraftEmpty, type MessageDraft} from './draft';
import {formatExcerpt, formatQueuedPreview, formatThreadPreview} from './format';
import {getMatchSeq} from './inboxFilters';
import {useQueuedMessages} from './useThreads';

interface ThreadPreview {
  text?: string;
  time?: string;
  hasPhoto?: boolean;
}

/** Reads the thread's stored draft each time the screen gains focus. */
function useStoredDraft(address: ThreadAddress) {
  const {storage} = useSession();
  const draftName = getDraftName(address);
  const {data: draft} = useQuery({
    queryKey: ['draft', draftName],
    queryFn: async () => (await readDraft<MessageDraft>(storage, draftName)) ?? null,
    subscribed: useIsShown(),
  });
  return draft && !isDraftEmpty(draft) ? draft : undefined;
}

/** By priority: search match, outbox item, unread message, draft, last message. */
export function useThreadPreview(address: ThreadAddress, thread?: Thread): ThreadPreview {
  const userId = useMe().id;
  const clock = useFleetClock();
  const outboxItem = useQueuedMessages(address).at(-1);
  const draft = useStoredDraft(address);
  const isSearchMatch = !!thread && getMatchSeq(thread) !== undefined;

  if (outboxItem && !isSearchMatch) {
    return {
      text: formatQueuedPreview(outboxItem),
      time: clock.timeOrDayOf(outboxItem.queuedAt),
      hasPhoto: outboxItem.photos.length > 0,
    };
  }
  if (draft && !isSearchMatch && !thread?.unreadCount) {
    return {text: `Draft: ${formatExcerpt(draft.body)}`, hasPhoto: !!draft.photo};
  }
  if (!thread?.preview) return {};
  return {
    text: formatThreadPreview(thread, userId),
    time: clock.timeOrDayOf(thread.preview.sentAt),
    hasPhoto: thread.preview.hasPhoto,
  };
}
