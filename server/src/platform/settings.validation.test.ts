import {expect, test} from 'vitest';
import {readSettings} from './settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://db.example/vanside',
  MEDIA_DIR: '/var/lib/vanside',
  SECRET: '0123456789abcdef'.repeat(2),
  TRUSTED_PROXIES: 'loopback, 10.0.0.0/8',
};

test('a valid environment gets defaults', () => {
  expect(readSettings(VALID_ENVIRONMENT)).toMatchObject({
    port: 8443,
    trustedProxies: ['loopback', '10.0.0.0/8'],
    allowedHosts: [],
  });
});

test.each([
  [{DATABASE_URL: ''}, 'Set DATABASE_URL'],
  [{SECRET: undefined}, 'Set SECRET'],
  [{SECRET: 'too short'}, 'Set SECRET'],
  [{SECRET: 'changeme'.repeat(8)}, 'Set SECRET'],
  [{TRUSTED_PROXIES: undefined}, 'must be encrypted'],
  [{TLS_CERT_FILE: 'cert.pem'}, 'TLS_KEY_FILE'],
  [{PORT: 'eighty'}, 'PORT must be a whole number'],
])('%o is refused with "%s"', (override, expectedMessage) => {
  expect(() => readSettings({...VALID_ENVIRONMENT, ...override})).toThrow(expectedMessage);
});
