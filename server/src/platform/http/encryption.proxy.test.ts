import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {createEncryptionCheck} from './encryption';

const {createFleet} = await startTestServer({trustedProxies: ['loopback']});
const {driver} = await createFleet();

test('a request that reached the proxy over HTTPS is served', async () => {
  const {status} = await driver.attempt(routes.getMe, {headers: {'X-Forwarded-Proto': 'https'}});
  expect(status).toBe(200);
});

test('a request that reached the proxy over HTTP is refused', async () => {
  const {body} = await driver.attempt(routes.getMe, {headers: {'X-Forwarded-Proto': 'http'}});
  expect(body.error.code).toBe('https_required');
});

test('an unencrypted socket is refused', async () => {
  await expect(driver.connect()).rejects.toThrow('403');
});

test('X-Forwarded-Proto from an untrusted address is ignored', () => {
  const assertEncrypted = createEncryptionCheck(['10.0.0.0/8']);
  const request = {socket: {remoteAddress: '192.0.2.7'}, headers: {'x-forwarded-proto': 'https'}};
  expect(() => assertEncrypted(request)).toThrow('TRUSTED_PROXIES');
});

test('a load balancer can check health without HTTPS', async () => {
  expect((await driver.attempt(routes.checkHealth)).status).toBe(204);
});
