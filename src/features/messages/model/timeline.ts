import {
  MINUTE_MS,
  otherSide,
  sideOf,
  type Me,
  type Message,
  type Thread,
  type ThreadSide,
} from '@vanside/contract';
import type {PhotoSource} from '@/entities/photo';
import type {FleetClock} from '@/shared/lib';
import type {OutboxItem} from '@/shared/outbox';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface Bubble {
  type: 'bubble';
  /** Stable from the outbox item to the stored message. */
  key: string;
  date: string;
  body: string;
  photo?: PhotoSource;
  /** Sent by the user's side of the thread, which for staff includes other staff. */
  isOutgoing: boolean;
  status?: 'Sending…' | 'Not sent' | 'Sent' | 'Read';
  /** Only the last bubble of a group shows the sender, time and status. */
  isLastInGroup?: boolean;
  message?: Message;
  outboxItem?: OutboxItem<'message'>;
}

export type TimelineRow = Bubble | {type: 'day'; key: string; date: string};

interface TimelineInput {
  me: Pick<Me, 'id' | 'role'>;
  clock: Pick<FleetClock, 'today' | 'wallTime'>;
  thread?: Pick<Thread, 'driverId' | 'driverReadSeq' | 'staffReadSeq'>;
  messages: Message[];
  outboxItems: OutboxItem<'message'>[];
}

export const getSenderSide = ({senderId}: Message, driverId?: string): ThreadSide =>
  senderId === driverId ? 'driver' : 'staff';

function buildStoredBubble(message: Message, {me, clock, thread}: TimelineInput): Bubble {
  const senderSide = getSenderSide(message, thread?.driverId);
  const isOutgoing = senderSide === sideOf(me.role);
  const recipientReadSeq = thread?.[`${otherSide(senderSide)}ReadSeq`] ?? 0;
  const status = message.seq <= recipientReadSeq ? 'Read' : 'Sent';
  return {
    type: 'bubble',
    key: `${message.senderId}/${message.clientId}`,
    date: clock.wallTime(message.sentAt).date,
    body: message.body,
    photo: message.attachmentKey ?? undefined,
    isOutgoing,
    status: isOutgoing ? status : undefined,
    message,
  };
}

function buildQueuedBubble(outboxItem: OutboxItem<'message'>, {me, clock}: TimelineInput): Bubble {
  return {
    type: 'bubble',
    key: `${me.id}/${outboxItem.clientId}`,
    date: clock.today,
    body: outboxItem.payload.body,
    photo: outboxItem.photos[0],
    isOutgoing: true,
    status: outboxItem.parkedReason ? 'Not sent' : 'Sending…',
    outboxItem,
  };
}

function isSameGroup(bubble: Bubble, next: Bubble): boolean {
  if (bubble.status !== next.status || bubble.date !== next.date) return false;
  // Each rejected item needs its own Retry and Discard.
  if (!bubble.message || !next.message) return bubble.status === 'Sending…';
  const intervalMs = Date.parse(next.message.sentAt) - Date.parse(bubble.message.sentAt);
  return bubble.message.senderId === next.message.senderId && intervalMs < MAX_GROUP_INTERVAL_MS;
}

function isFirstOfDay(bubble: Bubble, previous?: Bubble): boolean {
  if (previous) return previous.date < bubble.date;
  // A separator above a partial history would move when the previous page loads.
  return !bubble.message || bubble.message.seq === 1;
}

/** Returns stored messages in `seq` order, then outbox items, with day separators. */
export function buildTimeline(input: TimelineInput): TimelineRow[] {
  const stored = input.messages.map(message => buildStoredBubble(message, input));
  const storedKeys = new Set(stored.map(bubble => bubble.key));
  const queued = input.outboxItems
    .map(outboxItem => buildQueuedBubble(outboxItem, input))
    .filter(bubble => !storedKeys.has(bubble.key));
  const bubbles = [...stored, ...queued];

  return bubbles.flatMap((bubble, index): TimelineRow[] => {
    const next = bubbles[index + 1];
    const row = {...bubble, isLastInGroup: !next || !isSameGroup(bubble, next)};
    if (!isFirstOfDay(bubble, bubbles[index - 1])) return [row];
    return [{type: 'day', key: bubble.date, date: bubble.date}, row];
  });
}
