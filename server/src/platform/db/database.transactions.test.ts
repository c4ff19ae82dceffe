import {EventEmitter, once} from 'node:events';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {acquireLock} from './locks';

const {db} = await startTestServer();

test('the victim of a deadlock is rerun', async () => {
  const locks = new EventEmitter();
  const bothAcquired = Promise.all([once(locks, 'a'), once(locks, 'b')]);
  let attemptCount = 0;
  const lockInOrder = (firstKey: string, secondKey: string) =>
    db.transaction(async tx => {
      attemptCount += 1;
      await acquireLock(tx, firstKey);
      locks.emit(firstKey);
      await bothAcquired;
      await acquireLock(tx, secondKey);
    });

  await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);

  expect(attemptCount).toBe(3);
});
