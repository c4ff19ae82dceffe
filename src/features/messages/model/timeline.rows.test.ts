import type {Message, Thread} from '@vanside/contract';
import {fleetClock} from '@/shared/lib/fleetClock';
import type {OutboxItem} from '@/shared/outbox';
import {buildMessage, buildThread} from '../../../../test/messages';
import {testMe} from '../../../../test/sessions';
import {buildTimeline} from './timeline';

const me = testMe();
const clock = fleetClock(me.clock.offsets, 0);

const outboxItem: OutboxItem<'message'> = {
  clientId: 'queued',
  kind: 'message',
  payload: {driverId: me.id, kind: 'Dispatch', body: 'On my way'},
  photos: [],
  sequence: 1,
  queuedAt: '2020-01-01T00:00:00.000Z',
};

interface Options {
  outboxItems?: OutboxItem<'message'>[];
  thread?: Thread;
}

const buildRows = (messages: Message[], options?: Options) =>
  buildTimeline({
    me,
    clock,
    messages,
    outboxItems: [],
    thread: buildThread('Dispatch'),
    ...options,
  });

const buildBubbles = (messages: Message[], options?: Options) =>
  buildRows(messages, options).filter(row => row.type === 'bubble');

it("separates days at the fleet's midnight", () => {
  const rows = buildRows([
    buildMessage(1, {sentAt: '2027-01-07T07:59:00Z'}),
    buildMessage(2, {sentAt: '2027-01-07T08:00:00Z'}),
  ]);
  expect(rows.map(row => (row.type === 'day' ? row.date : row.body))).toEqual([
    '2027-01-06',
    'Message 1',
    '2027-01-07',
    'Message 2',
  ]);
});

it('groups consecutive messages from one sender', () => {
  const bubbles = buildBubbles([buildMessage(1), buildMessage(2)]);
  expect(bubbles.map(bubble => bubble.isLastInGroup)).toEqual([false, true]);
});

it.each([
  ['a different sender', {senderId: 'dana'}],
  ['a five-minute interval', {sentAt: '2027-01-07T17:05:00Z'}],
])('ends a group at %s', (_description, overrides) => {
  const [first] = buildBubbles([buildMessage(1), buildMessage(2, overrides)]);
  expect(first?.isLastInGroup).toBe(true);
});

it("derives the status from the recipient's read position and the outbox", () => {
  const bubbles = buildBubbles(
    [buildMessage(1, {senderId: me.id}), buildMessage(2, {senderId: me.id})],
    {outboxItems: [outboxItem], thread: buildThread('Dispatch', {staffReadSeq: 1})},
  );
  expect(bubbles.map(bubble => bubble.status)).toEqual(['Read', 'Sent', 'Sending…']);
});

it('shows a stored message once while its outbox item awaits the ack', () => {
  const stored = buildMessage(1, {senderId: me.id, clientId: outboxItem.clientId});
  expect(buildBubbles([stored], {outboxItems: [outboxItem]})).toMatchObject([{status: 'Sent'}]);
});
