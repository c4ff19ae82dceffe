import {routes} from '@vanside/contract';
import {AxiosError} from 'axios';
import type {OutboxItem} from '@/shared/outbox';
import {buildInspection, createOutboxInspection} from '../../../../test/inspection-fixtures';
import {refusal} from '../../../../test/scripted-server';
import {answerMe, sessionOf, startAuth} from '../../../../test/sessions';
import {createTestPhone} from '../../../../test/test-phone';
import {inspectionCourier} from './courier';

jest.useFakeTimers();

const MAX_RETRY_DELAY_MS = 30_000;
const CONFLICT = refusal(409, 'You already have an inspection.', {inspection: buildInspection()});

async function createFixture() {
  const phone = createTestPhone();
  const {server} = phone;
  answerMe(phone);
  server.answer(routes.uploadMedia, () => ({
    key: `key-${server.requestsTo(routes.uploadMedia).length}`,
  }));

  const sentMessages: OutboxItem<'message'>[] = [];
  const auth = await startAuth(phone, {
    inspection: inspectionCourier,
    message: {
      describe: () => ({title: 'Message', summary: ''}),
      deliver: async item => void sentMessages.push(item),
    },
  });
  const {outbox} = sessionOf(auth);

  return {
    server,
    sentMessages,
    getOutboxItems: () => outbox.view.getState().items,
    async sendInspection(photoNames: string[]) {
      await outbox.add(createOutboxInspection(phone, photoNames));
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    },
  };
}

it('repeats the same request after a lost response, without uploading again', async () => {
  const {server, sendInspection, getOutboxItems} = await createFixture();
  server.answer(routes.submitInspection, () => {
    const isFirstRequest = server.requestsTo(routes.submitInspection).length === 1;
    if (isFirstRequest) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return buildInspection();
  });

  await sendInspection(['a.jpeg', 'b.jpeg']);

  const [firstRequest, ...retries] = server.requestsTo(routes.submitInspection);
  expect(retries).toEqual([firstRequest]);
  expect(server.requestsTo(routes.uploadMedia)).toHaveLength(2);
  expect(getOutboxItems()).toEqual([]);
});

it('sends the note and every photo of a Fail to the Dispatch thread after a 409', async () => {
  const {server, sendInspection, sentMessages} = await createFixture();
  server.answer(routes.submitInspection, CONFLICT);

  await sendInspection(['a.jpeg', 'b.jpeg']);

  const expectedBody = expect.stringContaining('Mirrors failed on van V-218: Cracked glass');
  expect(sentMessages).toMatchObject([
    {payload: {driverId: 'maya', kind: 'Dispatch', body: expectedBody}, photos: [{key: 'key-1'}]},
    {payload: {driverId: 'maya', kind: 'Dispatch', body: ''}, photos: [{key: 'key-2'}]},
  ]);
});

it('drops an all-pass inspection after a 409', async () => {
  const {server, sendInspection, sentMessages, getOutboxItems} = await createFixture();
  server.answer(routes.submitInspection, CONFLICT);

  await sendInspection([]);

  expect(getOutboxItems()).toEqual([]);
  expect(sentMessages).toEqual([]);
});
