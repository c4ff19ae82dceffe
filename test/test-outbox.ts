import {routes} from '@vanside/contract';
import type {Courier, NewItem} from '@/shared/outbox';
import {answerMe, sessionOf, startAuth} from './sessions';
import {createTestPhone} from './test-phone';

const PHOTO = {uri: 'file:///tmp/photo.jpg', name: 'photo.jpg', type: 'image/jpeg'};

export const message = (body: string, {toHR = false, photos = 0} = {}): NewItem => ({
  kind: 'message',
  payload: {driverId: 'maya', kind: toHR ? 'HR' : 'Dispatch', body},
  photos: Array.from({length: photos}, () => PHOTO),
  clientId: body,
});

type Deliver = Courier<'message'>['deliver'];

/** A signed-in phone whose messages go to `deliver`. Uploads get the keys key-1, key-2 and so on. */
export async function createTestOutbox() {
  const phone = createTestPhone();
  const uploads = () => phone.server.requestsTo(routes.uploadMedia).length;
  answerMe(phone);
  phone.server.answer(routes.uploadMedia, () => ({key: `key-${uploads()}`}));

  const deliver = jest.fn<ReturnType<Deliver>, Parameters<Deliver>>(async () => {});
  const courier: Courier<'message'> = {
    describe: ({payload}) => ({title: 'Message', summary: payload.body}),
    laneOf: ({kind}) => kind,
    deliver,
  };
  let auth = await startAuth(phone, {message: courier});

  return {
    ...phone,
    deliver,
    uploads,
    auth: () => auth,
    outbox: () => sessionOf(auth).outbox,
    items: () => sessionOf(auth).outbox.view.getState().items,
    attempts: () => deliver.mock.calls.map(([item]) => item.payload.body),
    async restart() {
      await auth.suspend();
      auth = await startAuth(phone, {message: courier});
    },
  };
}

export type TestOutbox = Awaited<ReturnType<typeof createTestOutbox>>;
