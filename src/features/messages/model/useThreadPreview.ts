import type {Thread} from '@vanside/contract';
import type {ThreadAddress} from '@/entities/message';
import {useMe} from '@/shared/auth';
import {useFleetClock} from '@/shared/lib';
import {formatQueuedPreview, formatThreadPreview} from './format';
import {useQueuedMessages} from './useThreads';

interface ThreadPreview {
  text?: string;
  time?: string;
  hasPhoto?: boolean;
}

/** Previews the thread's last outbox item or, with none, its last stored message. */
export function useThreadPreview(address: ThreadAddress, thread?: Thread): ThreadPreview {
  const userId = useMe().id;
  const clock = useFleetClock();
  const outboxItem = useQueuedMessages(address).at(-1);

  if (outboxItem) {
    return {
      text: formatQueuedPreview(outboxItem),
      time: clock.timeOrDayOf(outboxItem.queuedAt),
      hasPhoto: outboxItem.photos.length > 0,
    };
  }
  if (!thread?.preview) return {};
  return {
    text: formatThreadPreview(thread, userId),
    time: clock.timeOrDayOf(thread.preview.sentAt),
    hasPhoto: thread.preview.hasPhoto,
  };
}
