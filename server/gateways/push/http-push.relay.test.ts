import type {PushMessage} from '@vanside/contract';
import {expect, onTestFinished, test} from 'vitest';
import {SettingsError} from '../../src/platform/settings';
import {startListener} from '../../test/listener';
import {choosePushSender} from '.';

const MESSAGE: PushMessage = {
  id: '0b9f6a1e-5d0c-4f4b-9a55-2f1c7e3d8a10',
  personId: '7d1f0c52-3b9e-4a67-8c21-5e4d9b0a6f13',
  kind: 'route',
  title: 'New route for today',
  body: 'CX142 at 9:50 AM, DWA7 Kent.',
  subject: 'assignment',
  subjectId: null,
  createdAt: '2027-01-07T15:10:00.000Z',
};

async function startRelay(status: number) {
  const relay = await startListener((_request, response) => response.writeHead(status).end());
  onTestFinished(() => relay.stop());
  const sender = choosePushSender({
    PUSH_SENDER: 'http',
    PUSH_URL: `${relay.url}/push`,
    PUSH_AUTH_VALUE: 'Bearer relay-key',
  });
  return {requests: relay.requests, sendMessage: () => sender?.send('device-token', MESSAGE)};
}

test('posts the token and the message with the configured credential', async () => {
  const {requests, sendMessage} = await startRelay(202);

  await sendMessage();

  expect(requests).toMatchObject([
    {
      method: 'POST',
      path: '/push',
      headers: {authorization: 'Bearer relay-key', 'content-type': 'application/json'},
      body: JSON.stringify({token: 'device-token', message: MESSAGE}),
    },
  ]);
});

test.each([
  [202, 'sent'],
  [410, 'dead-token'],
])('status %i resolves to %s', async (status, expectedResult) => {
  const {sendMessage} = await startRelay(status);

  expect(await sendMessage()).toBe(expectedResult);
});

test.each([302, 401, 404, 429, 503])('status %i rejects, so that the job retries', async status => {
  const {sendMessage} = await startRelay(status);

  await expect(sendMessage()).rejects.toThrow(String(status));
});

test('there is no sender without push settings', () => {
  expect(choosePushSender({})).toBeUndefined();
});

test.each([
  {PUSH_SENDER: 'smtp'},
  {PUSH_SENDER: 'http'},
  {PUSH_URL: 'https://relay.example'},
  {PUSH_SENDER: 'http', PUSH_URL: 'http://relay.example'},
])('the settings %o are rejected', environment => {
  expect(() => choosePushSender(environment)).toThrow(SettingsError);
});
