import {ApiError} from '@/shared/api/ApiError';
import {heldBack} from '../../../test/sessions';
import {createTestOutbox, message, type TestOutbox} from '../../../test/test-outbox';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const failure = (status: number) =>
  new ApiError(status, {error: {code: 'no', message: 'Refused.'}});

let phone: TestOutbox;
beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createTestOutbox();
  await pass();
});

it('keeps the order of a thread across a restart, though the clock runs backwards', async () => {
  const bodies = [...'zyxwvutsrqpo'];
  phone.server.setOnline(false);
  for (const [index, body] of bodies.entries()) {
    jest.setSystemTime(Date.now() - 60_000);
    await phone.outbox().add(message(body));
    if (index === 5) await phone.restart();
  }
  const newestFirst = [...phone.stored].reverse();
  phone.stored.clear();
  newestFirst.forEach(([key, value]) => phone.stored.set(key, value));
  await phone.restart();
  expect(phone.attempts()).toEqual([]);

  phone.server.setOnline(true);
  await pass();
  await phone.restart();
  expect(phone.attempts()).toEqual(bodies);
  expect(phone.items()).toEqual([]);
});

it('holds a thread behind its first message, and nothing else', async () => {
  const slow = heldBack();
  phone.deliver.mockReturnValueOnce(slow.promise);
  await phone.outbox().add(message('first'));
  await phone.outbox().add(message('second'));
  await phone.outbox().add(message('other', {toHR: true}));
  void phone.outbox().flush();
  await pass();
  expect(phone.attempts()).toEqual(['first', 'other']);

  slow.release();
  await pass();
  expect(phone.attempts()).toEqual(['first', 'other', 'second']);
});

it.each([0, 401, 429, 500, 503])(
  'waits and tries again after a %i, still in order',
  async status => {
    phone.deliver.mockRejectedValueOnce(failure(status)).mockRejectedValueOnce(failure(status));
    await phone.outbox().add(message('first'));
    await phone.outbox().add(message('second'));
    await pass();
    expect(phone.attempts()).toEqual(['first']);

    await pass(3_000);
    expect(phone.attempts()).toEqual(['first', 'first', 'first', 'second']);
  },
);

it('parks a refused item with its reason until Retry, and sends the rest', async () => {
  phone.deliver.mockRejectedValueOnce(failure(400));
  await phone.outbox().add(message('refused'));
  await phone.outbox().add(message('next'));
  await pass();
  await phone.restart();
  await pass(60_000);
  expect(phone.attempts()).toEqual(['refused', 'next']);
  expect(phone.items()).toMatchObject([{clientId: 'refused', parkedReason: 'Refused.'}]);

  await phone.outbox().retry('refused');
  await pass();
  expect(phone.items()).toEqual([]);
});

it('queues an id once', async () => {
  phone.server.setOnline(false);
  await Promise.all([phone.outbox().add(message('twice')), phone.outbox().add(message('twice'))]);
  expect(phone.items()).toHaveLength(1);
});

it('refuses work that it could not store', async () => {
  jest.spyOn(phone.device.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(phone.outbox().add(message('unsaved'))).rejects.toThrow('Disk full');
  await phone.outbox().add(message('saved'));
  await pass();
  expect(phone.attempts()).toEqual(['saved']);
});

it('does not retry an item that was discarded while its request was in flight', async () => {
  const reply = heldBack();
  phone.deliver.mockReturnValueOnce(reply.promise.then(() => Promise.reject(failure(0))));
  await phone.outbox().add(message('discarded'));
  await phone.outbox().add(message('next'));
  await phone.outbox().discard('discarded');
  expect(phone.items()).toMatchObject([{clientId: 'next'}]);

  reply.release();
  await pass();
  expect(phone.attempts()).toEqual(['discarded', 'next']);
});

it('ends a flush when nothing more can go now', async () => {
  phone.deliver.mockRejectedValue(failure(503));
  await phone.outbox().add(message('stuck'));
  await pass();
  await phone.outbox().flush();
  expect(phone.attempts()).toEqual(['stuck', 'stuck']);
});
