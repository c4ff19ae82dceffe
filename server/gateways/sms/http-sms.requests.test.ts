import {expect, onTestFinished, test} from 'vitest';
import {startListener} from '../../test/listener';
import {chooseSmsSender} from '.';

async function startProvider(environment = {}, status = 200) {
  const provider = await startListener((_request, response) => response.writeHead(status).end());
  onTestFinished(provider.stop);
  const sender = chooseSmsSender({SMS_SENDER: 'http', SMS_URL: provider.url, ...environment});
  return {sender, requests: provider.requests};
}

test('a text is posted as JSON with the auth header', async () => {
  const {sender, requests} = await startProvider({SMS_AUTH_VALUE: 'Bearer key'});

  await sender.send('+12065550142', 'Hello');

  expect(requests).toMatchObject([
    {headers: {authorization: 'Bearer key'}, body: '{"to":"+12065550142","text":"Hello"}'},
  ]);
});

test("a text is posted as a form with the provider's field names", async () => {
  const {sender, requests} = await startProvider({
    SMS_FORMAT: 'form',
    SMS_TO_FIELD: 'To',
    SMS_TEXT_FIELD: 'Body',
    SMS_EXTRA_FIELDS: 'From=%2B12065550100',
  });

  await sender.send('+12065550142', 'A&B');

  expect(requests[0].body).toBe('From=%2B12065550100&To=%2B12065550142&Body=A%26B');
});

test("the provider's refusal rejects the send", async () => {
  const {sender} = await startProvider({}, 500);
  await expect(sender.send('+12065550142', 'Hello')).rejects.toThrow('500');
});

test('a remote provider must use https', () => {
  expect(() => chooseSmsSender({SMS_SENDER: 'http', SMS_URL: 'http://sms.example'})).toThrow(
    'https',
  );
});
