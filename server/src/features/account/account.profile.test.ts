import {routes} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';

const server = await startTestServer();

test('pushToken is returned to its owner and not to staff', async () => {
  const {driver, hr} = await server.createFleet();

  const me = await driver.call(routes.updateMe, {body: {pushToken: 'token-1'}});

  expect(me.pushToken).toBe('token-1');
  expect(await hr.call(routes.getPerson, {params: {id: driver.id}})).not.toHaveProperty(
    'pushToken',
  );
});
