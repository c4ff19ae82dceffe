import {routes} from '@vanside/contract';
import {refusal} from '../../../test/scripted-server';
import {heldBack} from '../../../test/sessions';
import {createTestOutbox, message, type TestOutbox} from '../../../test/test-outbox';

const pass = () => jest.advanceTimersByTimeAsync(0);

let phone: TestOutbox;
const keysDelivered = () => phone.deliver.mock.calls.map(([, tools]) => tools.uploadedKeys);

/** Answers the second upload in another way than the rest. */
function onSecondUpload(answer: ReturnType<typeof refusal> | Promise<{key: string}>) {
  phone.server.answer(routes.uploadMedia, () =>
    phone.uploads() === 2 ? answer : {key: `key-${phone.uploads()}`},
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createTestOutbox();
  await pass();
});

it('keeps photos through a restart, and removes them once sent', async () => {
  phone.server.setOnline(false);
  await phone.outbox().add(message('mirror', {photos: 2}));
  await phone.restart();
  expect(phone.files.size).toBe(2);

  phone.server.setOnline(true);
  await pass();
  expect(keysDelivered()).toEqual([['key-1', 'key-2']]);
  expect(phone.files.size).toBe(0);
});

it('does not let a text overtake a photo that is still being stored', async () => {
  await Promise.all([
    phone.outbox().add(message('photo', {photos: 1})),
    phone.outbox().add(message('text')),
  ]);
  await pass();
  expect(phone.attempts()).toEqual(['photo', 'text']);
});

it('remembers finished uploads when a later one breaks', async () => {
  onSecondUpload(refusal(503, 'Try later.'));
  await phone.outbox().add(message('mirror', {photos: 2}));
  await pass();
  await phone.restart();
  await pass();
  expect(keysDelivered()).toEqual([['key-1', 'key-3']]);
});

it('shows progress, and ignores an upload that finishes after a restart', async () => {
  const late = heldBack<{key: string}>();
  onSecondUpload(late.promise);
  await phone.outbox().add(message('mirror', {photos: 2}));
  await pass();
  expect(phone.items()).toMatchObject([{progress: 0.5}]);

  await phone.restart();
  await pass();
  late.release({key: 'late'});
  await pass();
  await phone.restart();
  await pass();
  expect(keysDelivered()).toEqual([['key-1', 'key-3']]);
});

it('parks the item of a refused photo, sends the rest, and uploads afresh on Retry', async () => {
  onSecondUpload(refusal(413, 'A photo can be at most 15 MB.'));
  await phone.outbox().add(message('large', {photos: 2}));
  await phone.outbox().add(message('next'));
  await pass();
  expect(phone.items()).toMatchObject([{parkedReason: 'A photo can be at most 15 MB.'}]);

  await phone.outbox().retry('large');
  await pass();
  expect(keysDelivered()).toEqual([[], ['key-3', 'key-4']]);
});

it('parks an item whose photo is gone, and Discard removes its other photos', async () => {
  phone.server.setOnline(false);
  await phone.outbox().add(message('mirror', {photos: 2}));
  phone.files.delete([...phone.files][0] ?? '');
  phone.server.setOnline(true);
  await pass();
  expect(phone.items()).toMatchObject([{parkedReason: 'A photo is no longer on this phone.'}]);

  await phone.outbox().discard('mirror');
  await phone.restart();
  expect([phone.items(), phone.files.size, phone.uploads()]).toEqual([[], 0, 0]);
});

describe('an item that is replaced by others', () => {
  beforeEach(() => {
    phone.deliver.mockImplementation(async ({payload, photos}) =>
      payload.body === 'report'
        ? photos.map((photo, index) => ({
            kind: 'message',
            payload: {...payload, body: `fault ${index + 1}`},
            photos: [photo],
          }))
        : undefined,
    );
  });

  it('hands them its photos, already uploaded', async () => {
    await phone.outbox().add(message('report', {photos: 2}));
    await pass();
    expect(keysDelivered()).toEqual([['key-1', 'key-2'], ['key-1'], ['key-2']]);
    expect([phone.items(), phone.files.size]).toEqual([[], 0]);
  });

  it.each([0, 1, 2, 3, 4, 5])('gives each once when the app dies after %i writes', async writes => {
    phone.server.setOnline(false);
    await phone.outbox().add(message('report', {photos: 2}));

    let writesLeft = writes;
    const unlessDead = (key: string, write: () => void) =>
      key.includes('/outbox/') && writesLeft-- <= 0
        ? Promise.reject(new Error('Dead'))
        : Promise.resolve(write());
    const {storage} = phone.device;
    storage.setItem = (key, value) => unlessDead(key, () => void phone.stored.set(key, value));
    storage.removeItem = key => unlessDead(key, () => void phone.stored.delete(key));
    phone.server.setOnline(true);
    await pass();
    expect(phone.files.size).toBe(2);

    writesLeft = Infinity;
    await phone.restart();
    await pass();
    expect(phone.attempts().filter(body => body !== 'report')).toEqual(['fault 1', 'fault 2']);
    expect(phone.items()).toEqual([]);
  });
});
